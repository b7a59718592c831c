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
