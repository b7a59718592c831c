import { MAX_DATAGRAM_BYTES } from '../../ports/udp';
import type { BoardProfile } from '../../model/board';
import { ANY_BOARD } from '../../model/commands/anyBoard';
import type { Move } from '../../model/commands/command';
import { formatMove, LINE_END } from '../../model/commands/formatCommand';
import { parseCommand } from '../../model/commands/parseCommand';
import { decodeText } from '../../support/text';

/** The move that raw text is sure to make. Boards differ on anything but the canonical form. */
export function readRawAsMove(bytes: Uint8Array, profile: BoardProfile): Move | null {
  if (bytes.length > MAX_DATAGRAM_BYTES) return null;
  const text = decodeText(bytes);
  const command = parseCommand(text, { ...profile, timeRangeMs: ANY_BOARD.timeRangeMs });
  if (!command.ok || command.value.kind !== 'move') return null;
  return formatMove(command.value) + LINE_END === text ? command.value : null;
}
