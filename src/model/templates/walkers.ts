import type { Control } from '../drive/controls';
import { movesOf } from '../gaits/cycle';
import { gaitIdOf, type GaitMove, type GaitSettings } from '../gaits/gait';
import type { Leg } from '../gaits/legs';
import type { Angles } from '../linkage/figure';
import { eitherWay, toMix, toPose, toSequence } from './template';
import type { Template, TemplateJoint } from './template';
import { walkerFigure } from './walkerFigure';

/** A leg on the left. The right has its mirror image. */
type Mount = [name: string, ahead: number, left: number, headingDegrees: number];

function legsOf(mounts: Mount[], jointsEach: 2 | 3): Leg[] {
  const sided = [1, -1].flatMap((side) => mounts.map((mount) => ({ side, mount })));
  return sided.map(({ side, mount: [name, ahead, left, headingDegrees] }, index) => ({
    name: `${side > 0 ? 'Left' : 'Right'} ${name}`,
    place: [ahead, side * left],
    headingDegrees: side * headingDegrees,
    hip: jointsEach * index + 1,
    lift: jointsEach * index + 2,
    knee: jointsEach === 3 ? jointsEach * index + 3 : null,
  }));
}

function jointsOf({ name, knee, headingDegrees }: Leg): TemplateJoint[] {
  const reversed = headingDegrees < 0;
  const joints: TemplateJoint[] = [
    { name: `${name} hip`, limits: [-30, 30], ways: ['Forward', 'Back'], reversed },
    { name: `${name} lift`, limits: [-30, knee ? 60 : 45], ways: ['Up', 'Down'], reversed },
    { name: `${name} knee`, limits: [-55, 40], ways: ['Out', 'In'], reversed },
  ];
  return joints.slice(0, knee ? 3 : 2);
}

const toGaits = (low: GaitMove, high: GaitMove): Partial<Control> => ({
  job: { kind: 'gaits', low: gaitIdOf(low), high: gaitIdOf(high), stand: gaitIdOf('stand') },
});

function walker(
  legs: Leg[],
  gait: GaitSettings,
): Omit<Template, 'title' | 'summary' | 'reference'> {
  /** Raises each thigh, the front ones by `bowDegrees` more, and keeps the shins upright. */
  function stance(liftDegrees: number, bowDegrees = 0): Angles {
    const angles: Record<number, number> = {};
    for (const { hip, lift, knee, place } of legs) {
      angles[hip] = 0;
      angles[lift] = liftDegrees + place[0] * bowDegrees;
      if (knee) angles[knee] = -angles[lift];
    }
    return angles;
  }
  return {
    joints: legs.flatMap(jointsOf),
    poses: { Level: stance(0), Crouch: stance(35), Tall: stance(-20), Bow: stance(15, 20) },
    sequences: {
      'Push-ups': [
        ['Crouch', 1000],
        ['Tall', 700],
        ['Crouch', 700],
        ['Tall', 700],
        ['Level', 700],
      ],
      'Take a bow': [
        ['Level', 1000],
        ['Bow', 700, 600],
        ['Level', 700],
      ],
    },
    mixes: {
      Height: eitherWay(stance(-20)),
      Pitch: eitherWay(stance(0, 12)),
      Twist: eitherWay(
        Object.fromEntries(
          legs.map(({ hip, headingDegrees }) => [hip, -10 * Math.sign(headingDegrees)]),
        ),
      ),
    },
    controls: {
      'left-x': toGaits('turn-left', 'turn-right'),
      'left-y': toGaits('back', 'forward'),
      ...(movesOf(legs).includes('step-left')
        ? { 'right-x': toGaits('step-left', 'step-right'), 'fader-2': toMix('Twist') }
        : { 'right-x': toMix('Twist') }),
      'right-y': toMix('Pitch'),
      'fader-1': toMix('Height'),
      'button-1': toSequence(gaitIdOf('stand')),
      'button-2': toPose('Crouch'),
      'button-3': toPose('Tall'),
      'button-4': toPose('Level'),
      'button-5': toSequence('Push-ups'),
      'button-6': toSequence('Take a bow'),
    },
    figure: walkerFigure(legs, gait.size),
    walker: { legs, gait },
  };
}

export const QUADRUPED: Template = {
  title: 'Quadruped',
  summary: 'Four sprawled legs of three joints, which creep and trot.',
  reference: 'The legs point along the diagonals, with thighs level and shins straight down.',
  ...walker(
    legsOf(
      [
        ['front', 1, 1, 45],
        ['rear', -1, 1, 135],
      ],
      3,
    ),
    {
      pattern: 'creep',
      strideMm: 45,
      liftMm: 20,
      heightMm: 65,
      periodMs: 1600,
      size: { hipMm: 28, thighMm: 55, shinMm: 80, bodyLengthMm: 80, bodyWidthMm: 75 },
    },
  ),
};

export const HEXAPOD_12: Template = {
  title: 'Hexapod 12',
  summary: 'Six legs of two joints, which walk and turn.',
  reference: 'The legs point straight out to the sides, with thighs level.',
  ...walker(
    legsOf(
      [
        ['front', 1, 1, 90],
        ['middle', 0, 1, 90],
        ['rear', -1, 1, 90],
      ],
      2,
    ),
    {
      pattern: 'tripod',
      strideMm: 50,
      liftMm: 20,
      heightMm: 60,
      periodMs: 1200,
      size: { hipMm: 28, thighMm: 50, shinMm: 70, bodyLengthMm: 170, bodyWidthMm: 70 },
    },
  ),
};

export const HEXAPOD_18: Template = {
  title: 'Hexapod 18',
  summary: 'Six legs of three joints, which walk, turn and step sideways.',
  reference:
    'The middle legs point straight out and the others along the diagonals, with thighs level and shins straight down.',
  ...walker(
    legsOf(
      [
        ['front', 1, 1, 45],
        ['middle', 0, 1.15, 90],
        ['rear', -1, 1, 135],
      ],
      3,
    ),
    {
      pattern: 'tripod',
      strideMm: 60,
      liftMm: 30,
      heightMm: 85,
      periodMs: 1200,
      size: { hipMm: 35, thighMm: 75, shinMm: 110, bodyLengthMm: 160, bodyWidthMm: 100 },
    },
  ),
};
