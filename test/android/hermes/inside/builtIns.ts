import { fromByteArray, toByteArray } from 'base64-js';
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

/** On Hermes, Buffer would take minutes over the text of a long file. */
function codesOf(text: string) {
  const codes = new Uint8Array(text.length);
  for (let at = 0; at < text.length; at++) codes[at] = text.charCodeAt(at);
  return codes;
}

class TextEncoder {
  encode = uncounted((text) =>
    /[\x80-\uffff]/.test(text) ? new Uint8Array(Buffer.from(text)) : codesOf(text),
  );
}

/** What the phone's Hermes has, and this older one lacks. */
const NEWER = new Map<object, object>([
  [
    globalThis,
    {
      TextEncoder,
      atob: uncounted((base64) => String.fromCharCode.apply(null, toByteArray(base64))),
      btoa: uncounted((text) => fromByteArray(codesOf(text))),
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
