import * as v from 'valibot';
import { StepSchema } from '../../../model/sequence';
import { StepList } from '../../../model/stepList';
import { FORMAT_1, type Storage, type StoredDocument } from '../../../ports/storage';
import { createCodec, type Codec } from './codec';
import { KINDS, ONLY } from './kinds';

const SETTINGS = KINDS.settings.path + ONLY;
const ROBOT = KINDS.robot.path + ONLY;
const NEW_KEYS = Object.entries({
  'preferences/settings': SETTINGS,
  'preferences/remote': KINDS.remote.path + ONLY,
  'preferences/control': KINDS.control.path + ONLY,
  'channels/': KINDS.joint.path,
  'groups/': KINDS.group.path,
  'saved_commands/': KINDS.command.path,
  'sequences/': KINDS.sequence.path,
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
    if (to !== KINDS.sequence.path) return encode(key, fields);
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
