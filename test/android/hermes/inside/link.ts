/** Hermes's own `require`, which the build passes in. */
declare const hermesRequire;
declare const loadSegment: (context: unknown, segment: number) => void;

/** This Hermes reads nothing but further segments of bytecode, so Node's words come as those. */
export function loadModule(segment: number, name: string) {
  loadSegment(hermesRequire.context, segment);
  return hermesRequire(`./${name}.js`);
}

export const APP_SEGMENT = 1;
export const MESSAGE_SEGMENT = 2;
let messageCount = 0;

/** Prints a message, and blocks until Node answers. The two sides always take turns. */
export function exchange(message: object) {
  globalThis.print(JSON.stringify(message));
  return loadModule(MESSAGE_SEGMENT, `${++messageCount}`);
}
