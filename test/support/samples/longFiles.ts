import { robotOf } from '../../../src/model/robot';
import type { Step } from '../../../src/model/sequences/sequence';
import { StepList } from '../../../src/model/sequences/stepList';
import { step } from '../simulated/simulatedApp';
import {
  blenderBinary,
  blenderHeader,
  blenderJson,
  lynxmotionCsv,
  maestroXml,
  rtrobotXml,
} from './sampleFiles';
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

/** What a user answers to the questions of one of these files. */
export const answersFor = (format: string) =>
  ({ unit: format === 'Lynxmotion CSV' ? 'deg' : 'us', fps: 30 }) as const;

/** The same motion in each format that can be imported. */
export const LONG_FILES: Record<string, (frames: Frames) => string | Buffer> = {
  'command lines': linesOf,
  'RTrobot XML': (frames) => rtrobotXml([['Long', linesOf(frames)]]),
  'Maestro settings': (frames) =>
    maestroXml(
      Array(CHANNEL_COUNT).fill({}),
      frames.map((frame) => [100, frame.map((us) => us * 4).join(' ')]),
    ),
  'Blender JSON': (frames) => blenderJson(frames.map((frame) => ({ ...frame }))),
  'Blender .bin': blenderBinary,
  // With its indents, 100,000 frames would be over the size limit.
  'Blender .h': (frames) => blenderHeader(frames).replace(/^ +/gm, ''),
  'Lynxmotion CSV': (frames) =>
    lynxmotionCsv(frames.map((frame) => [1, frame.map((us) => (9 * (us - 1500)) / 100), 100])),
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
