import type { XmlElement } from '@rgrove/parse-xml';
import { ok, refuse, type Result } from '../../support/result';
import type { FileContents, ReadOptions } from './contents';
import { quoteName } from './place';
import { createLineReader } from './readLines';
import { elementsAt } from './xml';

export function readRtrobot(root: XmlElement, options: ReadOptions): Result<FileContents> {
  const reader = createLineReader(options);
  for (const [index, group] of elementsAt(root, 'Group').entries()) {
    const name = group.attributes.alias?.trim() || `Group ${group.attributes.id ?? index}`;
    reader.collector.begin(name);
    const lines = elementsAt(group, 'value').map(({ text }) => text.trim());
    const outcome = reader.read(lines.join('\n'));
    if (!outcome.ok) return refuse(`group ${quoteName(name)}, ${outcome.reason}`);
  }
  const { sequences } = reader.collector;
  return ok({ format: 'rtrobot', sequences, channels: [], notices: reader.notices() });
}
