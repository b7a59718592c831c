/** Small files in other programs' formats. */

export const rtrobotXml = (groups: [alias: string, lines: string][]) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<RTrobot>\n${groups
    .map(
      ([alias, lines], id) =>
        `  <Group id="${id}" alias="${alias}"><value>${lines}</value></Group>`,
    )
    .join('\n')}\n</RTrobot>\n`;

const SERVO = {
  name: '',
  mode: 'Servo',
  min: 3968,
  max: 8000,
  homemode: 'Off',
  home: 3968,
  speed: 0,
};

const attributes = (values: object) =>
  Object.entries(values)
    .map(([key, value]) => `${key}="${value}"`)
    .join(' ');

export const maestroXml = (
  channels: object[],
  frames: [durationMs: number | string, targets: string][],
  timing: object = { ServosAvailable: 6, ServoPeriod: 156 },
) => `<!--Settings of a test arm-->
<UscSettings version="1">
  <Channels ${attributes(timing)}>
    ${channels.map((channel) => `<Channel ${attributes({ ...SERVO, ...channel })} />`).join('\n')}
  </Channels>
  <Sequences>
    <Sequence name="Wave">
      ${frames.map(([ms, targets], index) => `<Frame name="Frame ${index}" duration="${ms}">${targets}</Frame>`).join('\n')}
    </Sequence>
  </Sequences>
  <Script ScriptDone="true" />
</UscSettings>`;

export const blenderJson = (positions: unknown[], fps = 30) =>
  JSON.stringify({ fps, frames: positions.length, scene: 'Scene', positions }, null, 2);

export const blenderBinary = (frames: Record<number, number>[]) =>
  Buffer.from(
    frames.flatMap((frame) => [
      ...Object.entries(frame).flatMap(([id, at]) => [0x3c, Number(id), at >> 8, at & 255, 0x3e]),
      0x0a,
    ]),
  );

export const blenderHeader = (frames: Record<number, number>[], fps = 30) => `/* A test scene */
#include <Arduino.h>
namespace Nod {
const byte FPS = ${fps};
const byte PROGMEM ANIMATION_DATA[LENGTH] = {
${blenderBinary(frames)
  .toString('hex')
  .replace(/../g, '0x$&, ')
  .replace(/.{1,72}/g, '    $&\n')}};
} // namespace Nod
`;

const PINS = [...Array(32).keys()];

/** Each row gives its sequence's number, the angles that are not 0, TMAX and TTOTAL. */
export const lynxmotionCsv = (rows: [number, Record<number, number>, number, number?][]) =>
  [
    [
      'PROJECT;SEQUENCE;STEP',
      PINS.map((pin) => `PIN${pin}`),
      PINS.map((pin) => `T${pin}`),
      'TMAX;TTOTAL;INFO1',
    ],
    ...rows.map(([sequence, angles, timeMs, totalMs = timeMs], index) => [
      `Arm;00000${sequence};${index + 1}`,
      PINS.map((pin) => angles[pin] ?? 0),
      PINS.map(() => timeMs),
      [timeMs, totalMs, ''],
    ]),
  ]
    .map((cells) => `${cells.flat().join(';')}\r\n`)
    .join('');

/** By pin, its eight values where they are not the usual ones. */
export const lynxmotionConfig = (pins: Record<number, string>) =>
  [
    ...PINS.map((pin) => pins[pin] ?? 'true false 1000 1500 500 2500 -90 90'),
    ...PINS.map(() => 1500),
  ]
    .join(' ')
    .replaceAll(' ', '\r\n');

export const leRobotJson = (motors: Record<string, [id: number, min: number, max: number]>) =>
  JSON.stringify(motors, (_, value) =>
    Array.isArray(value)
      ? {
          id: value[0],
          drive_mode: 0,
          homing_offset: -1559,
          range_min: value[1],
          range_max: value[2],
        }
      : value,
  );
