import { robotOf } from '../../../src/model/robot';
import type { Step } from '../../../src/model/sequences/sequence';
import { StepList } from '../../../src/model/sequences/stepList';
import { step } from '../simulated/simulatedApp';
import { blenderJson, maestroXml, rtrobotXml } from './sampleFiles';
import { rigText } from './sampleRig';

const CHANNEL_COUNT = 16;

type Frames = number[][];

export const framesOf = (count: number): Frames =>
  Array.from({ length: count }, (_, frame) =>
    Array.from({ length: CHANNEL_COUNT }, (_, servo) =>
      Math.round(1500 + 400 * Math.sin(frame / 20 + servo)),
    ),
  );

const linesOf = (frames: Frames): string =>
  frames
    .map((frame) => `${frame.map((us, servo) => `#${servo + 1}P${us}`).join('')}T100D20`)
    .join('\n');

const stepOf = (frame: number[]): Step =>
  step(Object.fromEntries(frame.map((us, servo) => [servo + 1, us])), 100);

/** The same motion in each format that can be imported. */
export const LONG_FILES: Record<string, (frames: Frames) => string> = {
  'command lines': linesOf,
  'RTrobot XML': (frames) => rtrobotXml([['Long', linesOf(frames)]]),
  'Maestro settings': (frames) =>
    maestroXml(
      Array(CHANNEL_COUNT).fill({}),
      frames.map((frame) => [100, frame.map((us) => us * 4).join(' ')]),
    ),
  'Blender JSON': (frames) => blenderJson(frames.map((frame) => ({ ...frame }))),
  'rig file': (frames) =>
    rigText({
      ...robotOf(),
      sequences: [
        {
          id: `long-${frames.length}`,
          name: 'Long',
          createdAt: 1,
          steps: StepList.of(frames.map(stepOf)),
        },
      ],
    }),
};
