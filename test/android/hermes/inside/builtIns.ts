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
function utf8Of(text: string) {
  if (/[\x80-\uffff]/.test(text)) return new Uint8Array(Buffer.from(text));
  const bytes = new Uint8Array(text.length);
  for (let at = 0; at < text.length; at++) bytes[at] = text.charCodeAt(at);
  return bytes;
}

class TextEncoder {
  encode = uncounted(utf8Of);
}

/** What the phone's Hermes has, and this older one lacks. */
const NEWER = new Map<object, object>([
  [
    globalThis,
    {
      TextEncoder,
      atob: uncounted((base64) => String.fromCharCode.apply(null, Buffer.from(base64, 'base64'))),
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
