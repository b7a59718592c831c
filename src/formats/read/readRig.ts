import * as v from 'valibot';
import { ok, refuse, type Result } from '../../support/result';
import { RIG_VERSION, RigFileSchema } from '../rigFile';
import type { FileContents } from './contents';
import { checkJson } from './place';

const VersionSchema = v.object({ version: v.pipe(v.number(), v.integer(), v.minValue(1)) });

export function readRig(json: unknown): Result<FileContents> {
  const header = checkJson(VersionSchema, json);
  if (!header.ok) return header;
  const { version } = header.value;
  if (version > RIG_VERSION) {
    return refuse(
      `this rig file is version ${version}, and this release reads up to version ${RIG_VERSION}. Update the app to open it`,
    );
  }
  const rig = checkJson(RigFileSchema, json);
  if (!rig.ok) return rig;
  const { sequences, channels } = rig.value;
  return ok({ format: 'rig', rig: rig.value, sequences, channels, notices: [] });
}
