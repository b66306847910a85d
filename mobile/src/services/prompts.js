import { create } from 'zustand';

const TOAST_MS = { good: 3000, bad: 7000 };

/** What is being said to the owner right now; `PromptHost` draws it. */
export const usePrompts = create(() => ({ questions: [], toast: null }));

let asked = 0;

function ask(question) {
  return new Promise((resolve) => {
    const key = ++asked;
    const answer = (value) => {
      usePrompts.setState(({ questions }) => ({
        questions: questions.filter((each) => each.key !== key),
      }));
      resolve(value);
    };
    usePrompts.setState(({ questions }) => ({
      questions: [...questions, { ...question, key, answer }],
    }));
  });
}

/** Resolves to true on yes, and to false on no or dismissal. */
export const confirm = async (question) => (await ask(question)) === true;

/** An action menu. Resolves to the chosen option's value, or to undefined on dismissal. */
export const choose = ({ title, message, options }) => ask({ title, message, options });

export function toast(message, tone = 'good') {
  usePrompts.setState({ toast: { message, tone, duration: TOAST_MS[tone] } });
}
