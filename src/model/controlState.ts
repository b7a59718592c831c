import * as v from 'valibot';
import { wholeNumber } from '../support/check';
import { ChannelSchema, LIVE_TIME_RANGE_MS, PulseSchema, SliderTimeSchema } from './poses/pose';

/** A slider stands for where its servo is, so it keeps the wire's value. When stored, `channel` is the joint's id. */
const ChannelStateSchema = v.object({
  channel: ChannelSchema,
  enabled: v.boolean(),
  pulseUs: PulseSchema,
});
export type ChannelState = v.InferOutput<typeof ChannelStateSchema>;

export const ControlStateSchema = v.object({
  timeMs: v.optional(SliderTimeSchema, 500),
  live: v.optional(v.boolean(), false),
  /** Null follows `timeMs`. */
  liveTimeMs: v.optional(v.nullable(wholeNumber('Live time', LIVE_TIME_RANGE_MS)), null),
  channels: v.optional(v.array(ChannelStateSchema), () => []),
});
export type ControlState = v.InferOutput<typeof ControlStateSchema>;
