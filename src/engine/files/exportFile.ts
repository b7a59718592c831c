import { MAX_FILE_BYTES, TOO_LARGE } from '../../formats/contents';
import { fail } from '../../formats/faults';
import { writeRig } from '../../formats/rigFile';
import { EXPORT_FORMATS, type ExportFormatName } from '../../formats/write/exportFormats';
import { rigFileName } from '../../formats/write/fileNames';
import { inLongPieces } from '../../formats/write/frames';
import { SEQUENCE_GONE } from '../../model/sequences/sequence';
import { MAX_PIECE_BYTES } from '../../ports/files';
import { encodeText } from '../../support/text';
import type { Work } from '../../support/work';
import type { Context } from '../context';
import { ROBOT_GONE } from '../library/robots/createRobots';
import { deviceOf } from './planImport';

/** With no robot named, a rig file is a backup of the open one and of the device's settings. */
export type ExportRequest =
  { format: 'rig'; robotId?: string } | { format: ExportFormatName; sequenceId: string };

interface Export {
  name: string;
  mimeType: string;
  pieces: Uint8Array[];
}

function* encode(name: string, mimeType: string, texts: Iterable<string>): Work<Export> {
  const pieces: Uint8Array[] = [];
  let sizeBytes = 0;
  for (const text of inLongPieces(texts)) {
    yield;
    if (text === '') continue;
    const bytes = encodeText(text);
    for (let start = 0; start < bytes.length; start += MAX_PIECE_BYTES) {
      pieces.push(bytes.subarray(start, start + MAX_PIECE_BYTES));
    }
    sizeBytes += bytes.length;
    // A backup that cannot be opened again is worse than none.
    if (sizeBytes > MAX_FILE_BYTES) fail(`${TOO_LARGE}. Export long sequences apart, or in parts`);
  }
  return { name, mimeType, pieces };
}

export function exportFile({ library, joints }: Context, request: ExportRequest): Work<Export> {
  if (request.format === 'rig') {
    const { robotId = library.robots.openId() } = request;
    if (!library.robots.list().some(({ id }) => id === robotId)) fail(ROBOT_GONE.reason);
    const robot = library.robots.read(robotId);
    const device = request.robotId ? undefined : deviceOf(library);
    return encode(rigFileName(robot.name), 'application/json', writeRig({ ...robot, device }));
  }
  const sequence = library.sequences.find(request.sequenceId);
  if (!sequence) fail(SEQUENCE_GONE.reason);
  const wiring = joints.wiring();
  const baud = wiring.profile.pinBaud ?? library.settings.get().baud;
  const { fileName, mimeType, write } = EXPORT_FORMATS[request.format];
  const written = [{ ...sequence, mixes: library.mixes.all() }];
  return encode(fileName(sequence.name), mimeType, write(written, wiring, baud));
}
