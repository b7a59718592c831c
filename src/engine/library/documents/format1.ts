import * as v from 'valibot';
import { StepSchema } from '../../../model/sequences/sequence';
import { StepList } from '../../../model/sequences/stepList';
import { FORMAT_1, type Storage, type StoredDocument } from '../../../ports/storage';
import { createCodec, type Codec } from './codec';
import { DEVICE, FIRST_ROBOT, keyOf, KINDS } from './kinds';

const SETTINGS = keyOf(DEVICE, KINDS.settings);
const ROBOT = keyOf(FIRST_ROBOT, KINDS.robot);
const SEQUENCES = keyOf(FIRST_ROBOT, KINDS.sequences, '');
const NEW_KEYS = Object.entries({
  'preferences/settings': SETTINGS,
  'preferences/remote': keyOf(DEVICE, KINDS.remote),
  'preferences/control': keyOf(FIRST_ROBOT, KINDS.control),
  'channels/': keyOf(FIRST_ROBOT, KINDS.joints, ''),
  'groups/': keyOf(FIRST_ROBOT, KINDS.groups, ''),
  'saved_commands/': keyOf(DEVICE, KINDS.command, ''),
  'sequences/': SEQUENCES,
});

function convert(codec: Codec, { key: oldKey, json }: StoredDocument): StoredDocument[] {
  const place = oldKey.slice(FORMAT_1.length);
  const [from, to] = NEW_KEYS.find(([start]) => place.startsWith(start)) ?? ['', 'set-aside/'];
  const key = to + place.slice(from.length);

  function encode(key: string, fields: object): StoredDocument[] {
    const { json, pages } = codec.encode(key, fields);
    return [
      { key, json },
      ...[...pages].map(([key, page]) => ({ key, json: JSON.stringify(page) })),
    ];
  }

  try {
    const fields = v.parse(v.looseObject({}), JSON.parse(json));
    const { board, groupRun, ...settings } = fields;
    if (key === SETTINGS) return [...encode(key, settings), ...encode(ROBOT, { board, groupRun })];
    if (to !== SEQUENCES) return encode(key, fields);
    const steps = v.parse(v.array(v.looseObject(StepSchema.entries)), fields.steps);
    return encode(key, { ...fields, steps: StepList.of(steps) });
  } catch {
    // Carried over as it is, it will be set aside like any other that cannot be read.
    return (key === SETTINGS ? [key, ROBOT] : [key]).map((key) => ({ key, json }));
  }
}

/**
 * Loads the documents, with those of format 1 made into the device's and the first robot's. The old
 * ones go only once the new ones have been read back, so a run that is cut short starts again.
 */
export async function loadUpToDate(storage: Storage): Promise<StoredDocument[]> {
  const documents = await storage.load();
  const old = documents.filter(({ key }) => key.startsWith(FORMAT_1));
  if (old.length === 0) return documents;

  const codec = createCodec();
  const converted = old.flatMap((document) => convert(codec, document));
  await storage.apply(converted);
  const readBack = await storage.load();
  const texts = new Map(readBack.map(({ key, json }) => [key, json]));
  if (converted.some(({ key, json }) => texts.get(key) !== json)) {
    throw new Error('The stored data did not read back as it was written. Its old form is kept.');
  }
  await storage.apply(old.map(({ key }) => ({ key, json: null })));
  return readBack;
}
