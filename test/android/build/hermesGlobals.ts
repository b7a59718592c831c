import { parseSync, traverse } from '@babel/core';

const HERMES = `
  AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean DataView Date Error
  EvalError Float32Array Float64Array Function HermesInternal Infinity Int16Array Int32Array
  Int8Array Intl Intl.Collator Intl.DateTimeFormat Intl.NumberFormat JSON Map Math NaN Number Object
  Promise Proxy RangeError ReferenceError Reflect RegExp Set String Symbol SyntaxError TextEncoder
  TypeError URIError Uint16Array Uint32Array Uint8Array Uint8ClampedArray WeakMap WeakRef WeakSet
  atob btoa decodeURI decodeURIComponent encodeURI encodeURIComponent escape eval globalThis isFinite
  isNaN parseFloat parseInt undefined unescape`;

const REACT_NATIVE = `
  AbortController Blob ErrorUtils File FileReader FormData Headers Request Response URL URLSearchParams
  WebSocket XMLHttpRequest __d __r cancelAnimationFrame cancelIdleCallback clearImmediate
  clearInterval clearTimeout console fetch global navigator performance process queueMicrotask
  requestAnimationFrame requestIdleCallback setImmediate setInterval setTimeout window`;

/** By index.js. */
const POLYFILLED = 'crypto TextDecoder';

const PRESENT = new Set(`${HERMES} ${REACT_NATIVE} ${POLYFILLED}`.trim().split(/\s+/));
const GLOBAL_OBJECTS = ['window', 'globalThis', 'global'];

export interface Use {
  name: string;
  line: number;
  column: number;
  /** Read off the global object, which gives undefined where a bare name would throw. */
  isProperty: boolean;
}

/** Each use of a global that the phone lacks, unless its module also tests for it with `typeof`. */
export function absentGlobals(code: string): Use[] {
  const uses = [];
  const tested = new Set();
  traverse(parseSync(code, { configFile: false, babelrc: false, sourceType: 'script' }), {
    ReferencedIdentifier(path) {
      const { node, parent } = path;
      if (node.name === 'arguments' || path.scope.getBinding(node.name)) return;
      const member = parent.object === node && !parent.computed ? parent.property.name : null;
      const isProperty = member !== null && GLOBAL_OBJECTS.includes(node.name);
      const name = isProperty
        ? member
        : member && node.name === 'Intl'
          ? `Intl.${member}`
          : node.name;
      if (PRESENT.has(name)) return;
      const key = `${path.find((one) => one.parentPath.isProgram()).key} ${name}`;
      if (parent.operator === 'typeof') tested.add(key);
      else uses.push({ key, use: { name, ...node.loc.start, isProperty } });
    },
  });
  return uses.filter(({ key }) => !tested.has(key)).map(({ use }) => use);
}
