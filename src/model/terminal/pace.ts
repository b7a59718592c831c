import * as v from 'valibot';
import { shortText, wholeNumber } from '../../support/check';

/** How the Terminal spaces what it sends, for devices that cannot take it at the wire's speed. */
export const PaceSchema = v.object({
  characterDelayMs: v.optional(wholeNumber('delay', { min: 0, max: 1000 }), 0),
  lineDelayMs: v.optional(wholeNumber('delay', { min: 0, max: 60_000 }), 0),
  waitFor: v.optional(v.picklist(['nothing', 'reply', 'prompt']), 'nothing'),
  prompt: v.optional(v.pipe(shortText('prompt', 32), v.nonEmpty('prompt is empty')), '>'),
  patienceS: v.optional(wholeNumber('time', { min: 1, max: 3600 }), 10),
});
export type Pace = v.InferOutput<typeof PaceSchema>;
