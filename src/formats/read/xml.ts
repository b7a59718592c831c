import { parseXml, XmlElement } from '@rgrove/parse-xml';
import { messageOf } from '../../support/messageOf';
import { ok, refuse, type Result } from '../../support/result';

export function parseRoot(text: string): Result<XmlElement> {
  try {
    // A document without a root does not parse.
    return ok(parseXml(text).root as XmlElement);
  } catch (error) {
    if (error instanceof RangeError) return refuse('the XML is nested too deeply');
    return refuse(`the XML is damaged: ${messageOf(error).split('\n', 1)[0]}`);
  }
}

/** The elements at the end of a path of names, in file order. */
export const elementsAt = (parent: XmlElement, ...path: string[]): XmlElement[] =>
  path.reduce(
    (elements, name) =>
      elements.flatMap(({ children }) =>
        children.filter(
          (child): child is XmlElement => child instanceof XmlElement && child.name === name,
        ),
      ),
    [parent],
  );
