/** Starts its work once all that was given before has ended, whether well or badly. */
type InTurn = <Value>(work: () => Value | Promise<Value>) => Promise<Value>;

export function takeTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const start = () => work();
    return (last = last.then(start, start));
  };
}
