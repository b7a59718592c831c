import { BOARD_PROFILES } from '../boards/board';
import { ANY_CHANNEL } from '../poses/pose';
import type { Grammar } from './parseCommand';

/** Accepts whatever some board would. */
export const ANY_BOARD: Grammar = {
  ...BOARD_PROFILES.standard,
  channels: ANY_CHANNEL,
  timeRangeMs: { min: 0, max: 65_535 },
  programs: { min: 0, max: 9999 },
};
