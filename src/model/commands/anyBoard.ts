import { ANY_CHANNEL } from '../pose';
import type { Grammar } from './parseCommand';

/** Accepts whatever some board would. */
export const ANY_BOARD: Grammar = {
  channels: ANY_CHANNEL,
  timeRangeMs: { min: 0, max: 65_535 },
  requiresTime: false,
  programs: { min: 0, max: 255 },
};
