import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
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
  encode = uncounted((text) => utf8fromStringLoose(text));
}

/** What the phone's Hermes has, and this older one lacks. */
const NEWER = new Map<object, object>([
  [
    globalThis,
    {
      TextEncoder,
      atob: uncounted((base64) => latin1toString(fromBase64(base64))),
      btoa: uncounted((text) => toBase64(latin1fromString(text))),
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
