import { uncounted } from './thread';

function at(index: number) {
  return this[index < 0 ? this.length + index : index];
}

const onCopy = (change) =>
  function (...args) {
    const copy = this.slice();
    change(copy, ...args);
    return copy;
  };

const allSettled = (promises) =>
  Promise.all(
    Array.from(promises, (promise) =>
      Promise.resolve(promise).then(
        (value) => ({ status: 'fulfilled', value }),
        (reason) => ({ status: 'rejected', reason }),
      ),
    ),
  );

class TextEncoder {
  encode = uncounted((text) => new Uint8Array(Buffer.from(text)));
}

/** What the phone's Hermes has, and this older one lacks. */
const NEWER = new Map<object, object>([
  [
    globalThis,
    {
      TextEncoder,
      atob: uncounted((base64) => Buffer.from(base64, 'base64').toString('latin1')),
      btoa: uncounted((text) => Buffer.from(text, 'latin1').toString('base64')),
      WeakRef: function (target) {
        this.deref = () => target;
      },
    },
  ],
  [
    Array.prototype,
    {
      at,
      toReversed: onCopy((copy) => copy.reverse()),
      toSpliced: onCopy((copy, ...args) => copy.splice(...args)),
      with: onCopy((copy, index, value) => copy.splice(index, 1, value)),
    },
  ],
  [String.prototype, { at }],
  [Object.getPrototypeOf(Uint8Array.prototype), { at }],
  [Promise, { allSettled }],
]);

export function addNewerBuiltIns() {
  for (const [owner, members] of NEWER) {
    for (const [name, value] of Object.entries(members)) {
      // Libraries take a slower path around what looks like a polyfill.
      value.toString = () => `function ${name}() { [native code] }`;
      Object.defineProperty(owner, name, { value, writable: true, configurable: true });
    }
  }
}
