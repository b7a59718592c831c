import * as v from 'valibot';
import type { Unit } from '../boards/board';
import { defaultJoint, type Joint } from './joint';
import { scaleOf } from './scale';

/** What bears on a joint's moves, in the board's own unit, less what has its default. */
export const RuleValuesSchema = v.object({
  channel: v.number(),
  min: v.optional(v.number()),
  max: v.optional(v.number()),
  home: v.optional(v.number()),
  speedCap: v.optional(v.number()),
  continuous: v.optional(v.boolean()),
  mirrors: v.optional(v.number()),
});
type RuleValues = v.InferOutput<typeof RuleValuesSchema>;

export function ruleValuesOf(joint: Joint, unit: Unit): RuleValues {
  const { channel, minUs, maxUs, homeUs, speedCapUsPerS, continuous, mirrors } = joint;
  const usual = defaultJoint(channel);
  const { show, usPerUnit } = scaleOf(unit);
  return {
    channel,
    ...(minUs !== usual.minUs && { min: show(minUs) }),
    ...(maxUs !== usual.maxUs && { max: show(maxUs) }),
    ...(homeUs !== usual.homeUs && { home: show(homeUs) }),
    ...(speedCapUsPerS !== null && { speedCap: Math.round(speedCapUsPerS / usPerUnit) }),
    ...(continuous && { continuous }),
    ...(mirrors !== null && { mirrors }),
  };
}

export function jointFromRules(
  { min, max, home, speedCap, ...same }: RuleValues,
  unit: Unit,
): Joint {
  const { read, usPerUnit } = scaleOf(unit);
  return {
    ...defaultJoint(same.channel),
    ...same,
    ...(min !== undefined && { minUs: read(min) }),
    ...(max !== undefined && { maxUs: read(max) }),
    ...(home !== undefined && { homeUs: read(home) }),
    ...(speedCap !== undefined && { speedCapUsPerS: speedCap * usPerUnit }),
  };
}
