// Metro cannot read the package's index.
import JSONParser from '@streamparser/json/jsonparser.js';
import TokenType from '@streamparser/json/utils/types/tokenType.js';
import { SaxesParser } from 'saxes';
import type { Work } from '../../support/work';
import { fail } from '../faults';
import type { Text } from './text';

// JSON and XML, parsed a piece at a time.

/** More than any real file has. Millions of empty tags or objects would take gigabytes. */
const MAX_NODES = 2_000_000;
const TOO_MANY_NODES = `the file has more than ${MAX_NODES} tags or objects`;
const MAX_XML_DEPTH = 1000;

/** Neither parser takes the padding that editors and downloads leave around a document. */
function* withoutPadding(text: Text): Text {
  let hasBegun = false;
  for (const piece of text) {
    const unpadded = piece.replaceAll('\0', '');
    const kept: string = hasBegun ? unpadded : unpadded.trimStart();
    hasBegun ||= kept !== '';
    yield kept;
  }
}

export function* parseJson(text: Text): Work<object> {
  const parser = new JSONParser({ paths: ['$'] });
  let root: unknown;
  let nodeCount = 0;
  let position = 0;
  parser.onValue = ({ value }) => (root = value);
  parser.onToken = ({ token, offset }) => {
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) nodeCount++;
    position = offset;
  };
  parser.onError = () => fail(`the JSON is damaged near position ${position}`);
  for (const piece of withoutPadding(text)) {
    parser.write(piece);
    if (nodeCount > MAX_NODES) fail(TOO_MANY_NODES);
    yield;
  }
  return root ?? fail('the JSON is damaged: it ends too soon');
}

export interface XmlElement {
  name: string;
  attributes: Record<string, string | undefined>;
  /** By name, each list in file order. */
  children?: Map<string, XmlElement[]>;
  text: string;
}

export function* parseXml(text: Text): Work<XmlElement> {
  const parser = new SaxesParser();
  const parents: XmlElement[] = [];
  let element: XmlElement = { name: '', attributes: {}, text: '' };
  let root = element;
  let nodeCount = 0;
  parser.on('opentag', ({ name, attributes }) => {
    if (++nodeCount > MAX_NODES) fail(TOO_MANY_NODES);
    if (parents.push(element) > MAX_XML_DEPTH) fail('the XML is nested too deeply');
    const siblings = childrenOf(element, name);
    (element.children ??= new Map()).set(name, siblings);
    element = { name, attributes, text: '' };
    siblings.push(element);
    if (nodeCount === 1) root = element;
  });
  parser.on('closetag', () => (element = parents.pop() as XmlElement));
  parser.on('text', (more) => (element.text += more));
  parser.on('cdata', (more) => (element.text += more));
  parser.on('error', ({ message }) => {
    const cause = message.replace(/^[\d: ]+|\.$/g, '');
    fail(`the XML is damaged: ${cause} (line ${parser.line}, column ${parser.column})`);
  });
  for (const piece of withoutPadding(text)) {
    parser.write(piece);
    yield;
  }
  parser.close();
  return root;
}

export const childrenOf = (parent: XmlElement | undefined, name: string): XmlElement[] =>
  parent?.children?.get(name) ?? [];
