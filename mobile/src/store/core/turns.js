/** Gives a function that runs tasks one after another, each once the one before has settled. */
export function takingTurns() {
  let last = Promise.resolve();
  return (task) => {
    const turn = last.then(task);
    last = turn.catch(() => {});
    return turn;
  };
}
