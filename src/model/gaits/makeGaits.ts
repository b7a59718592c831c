import { clamp, isWithin } from '../../support/range';
import { ok, refuse, type Result } from '../../support/result';
import { formatMove, LINE_END } from '../commands/formatCommand';
import { nameOfJoint } from '../joints/joint';
import { poseOfAngles, pulseAtAngle } from '../linkage/angles';
import { CENTRE_US } from '../poses/pose';
import type { Sequence, Step } from '../sequences/sequence';
import { StepList } from '../sequences/stepList';
import type { Wiring } from '../joints/wiring';
import { cycleOf, leastPeriodMsOf, movesOf, patternsOf } from './cycle';
import { GAIT_NAMES, gaitIdOf, type GaitMove, type GaitSettings } from './gait';
import type { Leg } from './legs';

const STAND_MS = 500;
const BITS_PER_BYTE = 10;
export const GAIT_STEP_MM = 5;

export type GaitSequence = Required<Pick<Sequence, 'id' | 'name' | 'steps' | 'loops' | 'gait'>>;

const jointsOf = ({ hip, lift, knee }: Leg): number[] => (knee ? [hip, lift, knee] : [hip, lift]);

/** The first joint that these moves would take past a limit. */
function findStrain(
  legs: readonly Leg[],
  settings: GaitSettings,
  wiring: Wiring,
  moves = movesOf(legs),
): string | null {
  for (const move of moves) {
    for (const angles of cycleOf(legs, settings, move, leastMoveMsOf(legs, wiring))) {
      for (const leg of legs) {
        for (const id of jointsOf(leg)) {
          const wired = wiring.joints.get(id)!;
          const { joint, rangeUs, scale } = wired.own;
          const pulseUs = pulseAtAngle(wired, angles[id]!);
          if (isWithin(pulseUs, rangeUs)) continue;
          if (Number.isNaN(pulseUs))
            return `The ${leg.name.toLowerCase()} leg cannot reach that far`;
          const limit = scale.label(clamp(pulseUs, rangeUs));
          const name = nameOfJoint(joint);
          return `${name} would pass its limit of ${limit}`;
        }
      }
    }
  }
  return null;
}

const MEASURES = { strideMm: 'stride', liftMm: 'lift', heightMm: 'body height' };
type Measure = keyof typeof MEASURES;

/** The least change to one setting that keeps every joint within its limits. */
function adviseOn(legs: readonly Leg[], settings: GaitSettings, wiring: Wiring): string {
  const canStand = findStrain(legs, settings, wiring, ['stand']) === null;
  const { strideMm, liftMm, heightMm, size } = settings;

  function search(changes: [Measure, sign: number][], moves?: GaitMove[]): string | undefined {
    const mostMm = Math.max(strideMm, liftMm, heightMm, size.thighMm + size.shinMm);
    const stepMm = GAIT_STEP_MM * Math.ceil(mostMm / 200);
    for (let byMm = stepMm; byMm < mostMm; byMm += stepMm) {
      for (const [measure, sign] of changes) {
        const toMm = settings[measure] + sign * byMm;
        if (toMm > 0 && !findStrain(legs, { ...settings, [measure]: toMm }, wiring, moves))
          return `${sign > 0 ? 'Raise' : 'Reduce'} the ${MEASURES[measure]} to ${toMm} mm`;
      }
    }
  }

  const heights: [Measure, number][] = [
    ['heightMm', -1],
    ['heightMm', 1],
  ];
  if (!canStand)
    return search(heights) ?? search(heights, ['stand']) ?? "Check the legs' lengths and limits";
  return (
    search([
      ['strideMm', -1],
      ['liftMm', -1],
    ]) ??
    search(heights) ??
    'Reduce both the stride and the lift'
  );
}

/** The board must glide through each move, and read the next meanwhile at its usual baud rate. */
function leastMoveMsOf(legs: readonly Leg[], { profile }: Wiring): number {
  const targets = legs.flatMap(jointsOf).map((channel) => ({ channel, pulseUs: CENTRE_US }));
  const line = formatMove({ targets, timeMs: STAND_MS }) + LINE_END;
  const wireMs = profile.takesLines ? (1000 * BITS_PER_BYTE * line.length) / profile.baud : 0;
  return Math.max(wireMs, profile.shortestGlideMs ?? 0);
}

/** Why this robot cannot walk so, and what to change. */
function findGaitFault(
  legs: readonly Leg[],
  settings: GaitSettings,
  wiring: Wiring,
): string | null {
  const { pattern, periodMs } = settings;
  const lacking = legs.flatMap(jointsOf).find((id) => !wiring.joints.has(id));
  if (lacking !== undefined)
    return `${wiring.profile.label} has no channel ${wiring.jointOf(lacking).channel}: choose a board with more channels.`;
  if (!patternsOf(legs).includes(pattern)) return `${legs.length} legs cannot walk a ${pattern}.`;
  if (periodMs < leastPeriodMsOf(pattern))
    return `A ${pattern} needs a period of at least ${leastPeriodMsOf(pattern)} ms.`;
  const strain = findStrain(legs, settings, wiring);
  return strain && `${strain}. ${adviseOn(legs, settings, wiring)}.`;
}

/** Stand, and one cycle of each way of walking. It is refused if any of them does not fit. */
export function makeGaits(
  legs: readonly Leg[],
  settings: GaitSettings,
  wiring: Wiring,
  moves = movesOf(legs),
): Result<GaitSequence[]> {
  const fault = findGaitFault(legs, settings, wiring);
  if (fault) return refuse(fault);

  function stepsOf(move: GaitMove): Step[] {
    const cycle = [...cycleOf(legs, settings, move, leastMoveMsOf(legs, wiring))];
    const wholeMs = move === 'stand' ? STAND_MS : settings.periodMs;
    const startMs = (index: number): number => Math.round((wholeMs * index) / cycle.length);
    return cycle.map((angles, index) => ({
      pose: poseOfAngles(angles, wiring),
      moveMs: startMs(index + 1) - startMs(index),
      holdMs: 0,
      easing: 'linear',
    }));
  }
  return ok(
    moves.map((move) => ({
      id: gaitIdOf(move),
      name: GAIT_NAMES[move],
      steps: StepList.of(stepsOf(move)),
      loops: move !== 'stand',
      gait: { ...settings, move },
    })),
  );
}
