import type { Move } from '../../model/commands/command';
import { addressed, formatServoMoves } from '../../model/commands/formatCommand';
import { PULSE_RANGE_US } from '../../model/poses/pose';
import { clamp } from '../../support/range';
import { ok, refuse } from '../../support/result';
import { decodeText, encodeText } from '../../support/text';
import { inBatches } from './bytes';
import type { Driver, Frames, Reply } from './driver';
import { ZHONGLING_MEMORY } from './memory/zhongling';
import { createReplyLines } from './replyLines';

const BROADCAST = 255;
/** The smallest firmware's buffer holds 168 bytes. */
const SERVOS_PER_FRAME = 11;
/** A joint and its mirror. More are stopped with one broadcast. */
const MOST_STOPPED_SINGLY = 2;
const BARE_REPLY = /A|\{[^\r\n}]{0,510}\}|[^\r\n{!][^\r\n!]{0,510}!/;
const POSITION = /#(\d{3})P(\d{4})!$/;
/**
 * A frame cannot be abandoned, only closed, and a T1000 cut to T1 would then be a jump. Sixteen
 * nines make any number 65535 in 16 bits, whatever came before them, and such a move is ignored.
 */
const SPOIL_AND_CLOSE = `${'9'.repeat(16)}!}>`;

// Only a controller knows $DST, and only a bus servo the broadcast.
const STOP_ALL = ['$DST!', addressed(BROADCAST, 'DST')];
/** Bytes between frames are skipped. These last as long as the frame gap, at the usual rate. */
const FILLER = ' '.repeat(60);

const framesOf = (texts: string[]): Frames => texts.map(encodeText);

function moveTexts({ targets, timeMs }: Move): string[] {
  return inBatches(targets, SERVOS_PER_FRAME).map((some) => {
    const text = formatServoMoves({ targets: some, timeMs });
    return some.length > 1 ? `{${text}}` : text;
  });
}

function meaningOf(reply: string): Partial<Reply> {
  const [, id, pulse] = POSITION.exec(reply) ?? [];
  if (id === undefined)
    return { endsProgram: reply === '@GroupDone!', isRoutine: reply.endsWith('PRAD!') };
  return {
    isRoutine: true,
    reading: { channel: Number(id), pulseUs: clamp(Number(pulse), PULSE_RANGE_US) },
  };
}

/** Controllers and bus servos that read `#000P1500T1000!`. A frame needs no line ending. */
export const zhonglingDriver = (): Driver => ({
  ...createReplyLines(meaningOf, BARE_REPLY),
  memory: ZHONGLING_MEMORY,
  recovery: encodeText(SPOIL_AND_CLOSE),
  // Closing a group starts those of its moves that were whole, and closing a $DGT some program.
  recoveryAfter: (cut) =>
    encodeText([SPOIL_AND_CLOSE, ...(/[{$]/.test(decodeText(cut)) ? STOP_ALL : [])].join(FILLER)),
  // A controller drops what arrives while it parses a finished frame.
  frameGapMs: 5,
  line: (text) => framesOf([text]),
  move: (move) => framesOf(moveTexts(move)),
  relax: (ids) => framesOf(ids.map((id) => addressed(id, 'ULK'))),

  stop: ({ channels, neutrals, endsProgram }) =>
    framesOf([
      ...(endsProgram || channels.length > MOST_STOPPED_SINGLY
        ? STOP_ALL
        : channels.map((id) => addressed(id, 'DST'))),
      ...moveTexts({ targets: neutrals, timeMs: 0 }),
    ]),

  askPositions: (ids) =>
    ids.map((id) => ({
      frame: encodeText(addressed(id, 'RAD')),
      channels: [id],
      answerLength: addressed(id, '1500').length,
    })),

  program: ({ groups: [pose, ...others] }) =>
    others.length > 0
      ? refuse('this board runs one stored pose at a time')
      : ok(framesOf([`$DGS:${pose}!`])),
});
