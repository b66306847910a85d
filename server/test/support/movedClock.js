// Loaded into a test server before its own code: the clock runs on from an instant that a test sets.
const RealDate = Date;
let offset = 0;
const now = () => RealDate.now() + offset;

function moveTo(instant) {
  offset = RealDate.parse(instant) - RealDate.now();
}

globalThis.Date = new Proxy(RealDate, {
  construct: (target, args, kind) =>
    Reflect.construct(target, args.length > 0 ? args : [now()], kind),
  get: (target, name) => (name === 'now' ? now : target[name]),
});

moveTo(process.env.TEST_CLOCK);
process.on('message', (instant) => {
  moveTo(instant);
  process.send('moved');
});
