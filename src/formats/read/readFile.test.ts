import fc from 'fast-check';
import {
  blenderBinary,
  blenderHeader,
  blenderJson,
  leRobotJson,
  lynxmotionConfig,
  lynxmotionCsv,
  maestroXml,
  rtrobotXml,
} from '../../../test/support/samples/sampleFiles';
import { rigText, sampleRig } from '../../../test/support/samples/sampleRig';
import { BOARD_PROFILES, toBoardValue } from '../../model/boards/board';
import { ANY_CHANNEL } from '../../model/poses/pose';
import { MAX_STEPS } from '../../model/sequences/sequence';
import { runAtOnce } from '../../support/work';
import { readFile } from './readFile';

/** `given` is a unit, or any options. */
function readPieces(pieces, given?) {
  const options = typeof given === 'string' ? { unit: given } : given;
  try {
    return { ok: true, value: runAtOnce(readFile(pieces, { channels: ANY_CHANNEL, ...options })) };
  } catch (error) {
    // Any other kind, such as a TypeError, is a fault of the reader.
    if (error.constructor !== Error) throw error;
    return { ok: false, reason: error.message };
  }
}
const read = (file, given?) => readPieces([Buffer.from(file)], given);

function contentsOf(file, given?) {
  const reading = read(file, given);
  if (!reading.ok) throw new Error(reading.reason);
  return reading.value;
}

const unpacked = ({ sequences, ...rest }) => ({
  ...rest,
  sequences: sequences.map((one) => ({ ...one, steps: [...one.steps] })),
});

const stepsOf = (file, given?) =>
  [...contentsOf(file, given).sequences[0].steps].map(({ pose, moveMs, holdMs }) => [
    pose,
    moveMs,
    holdMs,
  ]);

describe('command lines', () => {
  const CLEAN = '#0P600#32P2500T7000D250\n#1P1500T20\n';
  const STEPS = [
    [{ 0: 600, 32: 2500 }, 7000, 250],
    [{ 1: 1500 }, 20, 0],
  ];

  test.each([
    ['clean', CLEAN],
    ['CR LF', CLEAN.replaceAll('\n', '\r\n')],
    ['CR', CLEAN.replaceAll('\n', '\r')],
    ['a byte-order mark', `\uFEFF${CLEAN}`],
    ['UTF-16', Buffer.from(`\uFEFF${CLEAN}`, 'utf16le')],
    ['big-endian UTF-16', Buffer.from(`\uFEFF${CLEAN}`, 'utf16le').swap16()],
    ['as typed', '; arm\n\n  #0 p600 #32 P2500.0 t7000 d 0250 ; reach D9\n\t#01P1500T20;\n\0'],
    ['holds on lines of their own', '#0P600#32P2500T7000\nD200\nD50\n#1P1500T20'],
  ])('%s', (_, file) => expect(stepsOf(file)).toEqual(STEPS));

  test('headings start named sequences', () => {
    const { sequences } = contentsOf('#1P500T1\n; Sequence: Left; fast\nD5\n;sequence:Empty\n');
    expect(sequences.map(({ name, steps }) => [name, steps.length])).toEqual([
      ['', 1],
      ['Left; fast', 1],
    ]);
  });

  test("an SSC-32's speeds lengthen the move, the first as if from the far end", () => {
    const file = '#0 P1600 S500\n#5P1600#0P1100s250T1000D5\n#0P1200S1000 #5P900S0 T300';
    expect(stepsOf(file)).toEqual([
      [{ 0: 1600 }, 2200, 0],
      [{ 0: 1100, 5: 1600 }, 2000, 5],
      [{ 0: 1200, 5: 900 }, 300, 0],
    ]);
  });

  test("values are in the board's own unit", () => {
    const board = { ...BOARD_PROFILES.standard, unit: { range: { min: 0, max: 1000 } } };
    expect(stepsOf('#1P250T100', { board })).toEqual([[{ 1: 1000 }, 100, 0]]);
  });

  test('a move with no time is announced', () => {
    expect(stepsOf('#1P900')).toEqual([[{ 1: 900 }, 0, 0]]);
    expect(contentsOf('#1P900').notices).toEqual([expect.stringContaining('no T')]);
  });

  test.each([
    ['#1P1500T100\r\n\r\n#2P2600T100', 'line 3: channel 2 pulse 2600 is outside 500-2500'],
    ['#254P1500T100', 'line 1: channel 254 is outside 0-253'],
    ['#1P900#1P900T100', 'line 1: channel 1 is named twice'],
    ['#1P900T100D-5', 'line 1: hold -5 is outside 0-3600000'],
    ['#1P900T100D0.5', 'line 1: hold 0.5 is not a whole number'],
    ['#1P900T100D5D5', 'line 1: unexpected "D5" at column 11'],
    ['#1P900S-5', 'line 1: channel 1 speed -5 is outside 0-65535'],
    ['#1P900S5S5', 'line 1: unexpected "S5" at column 9'],
    ['#1GC2', 'line 1: "#1GC2" is not a move, so it cannot be a step'],
    ['; nothing\n', 'the file holds no moves'],
    ['', 'the file holds no moves'],
  ])('refuses %j', (file, reason) => expect(read(file)).toEqual({ ok: false, reason }));
});

describe('RTrobot XML', () => {
  test('keeps the groups that have steps, in file order', () => {
    const file = rtrobotXml([
      ['Walk &amp; turn', '#1P1100#32P900T500D400\r\n#1P1500T300'],
      ['Unused', ''],
      ['', '<![CDATA[#2P700T100]]>'],
    ]);
    expect(contentsOf(file).sequences.map(({ name }) => name)).toEqual(['Walk & turn', 'Group 2']);
    expect(stepsOf(file)).toEqual([
      [{ 1: 1100, 32: 900 }, 500, 400],
      [{ 1: 1500 }, 300, 0],
    ]);
  });

  test('names the group and line of a fault', () => {
    expect(read(rtrobotXml([['Walk', '\n#1P900T100\n#1P90T100']])).reason).toBe(
      'group "Walk", line 2: channel 1 pulse 90 is outside 500-2500',
    );
  });

  test('refuses a file that was cut short', () => {
    expect(read(rtrobotXml([['Walk', '#1P900T100']]).slice(0, -14)).reason).toMatch(
      /^the XML is damaged: .*\(line 3, column \d+\)$/,
    );
  });

  test('says when a name is not UTF-8', () => {
    const file = Buffer.from(rtrobotXml([['Arrière', '#1P900T100']]), 'latin1');
    expect(contentsOf(file).notices).toEqual([expect.stringContaining('UTF-8')]);
  });
});

describe('Maestro settings', () => {
  test('shifts channels, rounds quarters, and skips what is off or no servo', () => {
    const file = maestroXml(
      [{}, { mode: 'Output' }, {}],
      [
        [7000, '4001 7000 4002 s 9 9 9 a 0 0 0'],
        [50, '0 0 6003'],
      ],
    );
    expect(stepsOf(file)).toEqual([
      [{ 1: 1000, 3: 1001 }, 7000, 0],
      [{ 3: 1501 }, 50, 0],
    ]);
    expect(contentsOf(file).channels.map(({ channel }) => channel)).toEqual([1, 3]);
  });

  test('reads names and limits, and narrows them with a notice', () => {
    const base = { name: 'Base', min: 1984, max: 10240, homemode: 'Goto', home: 4800, speed: 20 };
    const { channels, notices } = contentsOf(maestroXml([base, { max: 5000 }], []));
    expect(channels).toEqual([
      { channel: 1, name: 'Base', minUs: 500, maxUs: 2500, homeUs: 1200, speedCapUsPerS: 500 },
      { channel: 2, name: '', minUs: 992, maxUs: 1250, homeUs: 1250, speedCapUsPerS: null },
    ]);
    expect(notices).toContain('Channel 1: limits 496-2560 µs narrowed to 500-2500.');
  });

  test.each([
    [80_000, 500],
    [20_000, 1000],
    [160_000, 250],
  ])('a period of %d quarter-microseconds scales the speed', (period, speedCapUsPerS) => {
    const file = maestroXml([{ speed: 20 }], [], { MiniMaestroServoPeriod: period });
    expect(contentsOf(file).channels[0]).toMatchObject({ speedCapUsPerS });
  });

  test('a target stops at its limit, as it did on the Maestro', () => {
    expect(stepsOf(maestroXml([{}], [[100, '8400']]))).toEqual([[{ 1: 2000 }, 100, 0]]);
    expect(stepsOf(maestroXml([{ min: 1984 }], [[100, '1984']]))).toEqual([[{ 1: 500 }, 100, 0]]);
  });

  test.each([
    ['', {}],
    ['6000', { 1: 1500 }],
    ['6000 6400 6800', { 1: 1500, 2: 1600 }],
  ])('takes a frame with the targets %j for two channels', (targets, pose) => {
    expect(stepsOf(maestroXml([{}, {}], [[100, targets]]))).toEqual([[pose, 100, 0]]);
  });

  test.each([
    [[100, '6000 6,000'], 'target "6,000" is not a whole number'],
    [['', '6000 6000'], 'duration "" is not a whole number'],
  ])('refuses the frame %j', (frame, cause) => {
    expect(read(maestroXml([{}, {}], [frame])).reason).toBe(
      `sequence "Wave", frame "Frame 0": ${cause}`,
    );
  });
});

describe('Blender JSON', () => {
  test('asks for the unit, even where only one fits', () => {
    expect(contentsOf(blenderJson([{ 0: 1400 }, { 0: 1600 }]))).toMatchObject({
      sequences: [],
      questions: [{ key: 'unit', text: expect.stringContaining('from 1400 to 1600') }],
    });
  });

  test.each([
    ['us', 1472.5, 1473],
    ['deg', 45, 1000],
    ['ticks', 375, 1526],
    ['ticks50', 375, 1831],
  ])('converts %s', (unit, position, pulseUs) => {
    expect(stepsOf(blenderJson([{ 0: position }]), unit)).toEqual([[{ 1: pulseUs }, 33, 0]]);
  });

  test('frames with no change become a hold', () => {
    expect(stepsOf(blenderJson([{ 0: 900, 4: 900 }, {}, {}, { 4: 950 }]), 'us')).toEqual([
      [{ 1: 900, 5: 900 }, 33, 67],
      [{ 5: 950 }, 33, 0],
    ]);
  });

  test('a long animation does not drift', () => {
    const steps = stepsOf(blenderJson(Array(2400).fill({ 0: 900 }), 24), 'us');
    expect(steps.reduce((sum, [, moveMs]) => sum + moveMs, 0)).toBe(100_000);
  });

  test('reads the older layout, by servo', () => {
    const servos = { 0: { name: 'Jaw', positions: [0, 90] }, 2: { positions: [180, 90] } };
    expect(stepsOf(JSON.stringify({ fps: 10, servos }), 'deg')).toEqual([
      [{ 1: 500, 3: 2500 }, 100, 0],
      [{ 1: 1500, 3: 1500 }, 100, 0],
    ]);
  });

  test.each([
    [blenderJson([{ 0: 900 }, { 0: 375 }]), /^frame 2: servo 0 is at 375.*Is the unit right\?$/],
    [blenderJson([{ 0: null }]), /^frame 1: servo 0's position is not a number$/],
    [blenderJson([{ 253: 900 }]), /^frame 1: servo ID 253 is outside 0-252$/],
    [blenderJson([{ jaw: 900 }]), /^frame 1: "jaw" is not a servo ID$/],
    [blenderJson([{ 0: 900 }], 0), /^fps: frame rate 0 is outside/],
    [blenderJson([{}]), /moves no servo/],
    ['{"fps": "30", "positions": []}', /^fps: expected number/],
    ['{"positions": [', /^the JSON is damaged: it ends too soon$/],
    ['{"positions": [1 2]}', /^the JSON is damaged near position 17$/],
    [`${blenderJson([{ 0: 900 }])} {}`, /^the JSON is damaged/],
  ])('refuses bad file %#', (file, reason) => expect(read(file, 'us').reason).toMatch(reason));
});

describe("Blender's .bin and .h", () => {
  // These IDs and low bytes are the same as the three markers.
  const frames = [{}, { 0: 0x040a, 10: 0x053c }, {}, { 10: 0x063e }];
  const steps = () => stepsOf(blenderJson(frames, 25), 'us');

  test('hold the same animation as its JSON', () => {
    expect(stepsOf(blenderHeader(frames, 25), 'us')).toEqual(steps());
    expect(stepsOf(blenderBinary(frames), { unit: 'us', fps: 25 })).toEqual(steps());
  });

  test('the frame rate of a .bin is asked for', () => {
    expect(contentsOf(blenderBinary(frames), 'us')).toMatchObject({
      sequences: [],
      questions: [{ key: 'unit' }, { key: 'fps' }],
    });
  });

  test('an older .h has an array for each servo', () => {
    const array = (id, values) =>
      `// Servo ID: ${id}\nconst int Neck${id}[2] PROGMEM = {\n ${values},\n};\n`;
    expect(stepsOf(`/*\n FPS: 10\n*/\n${array(0, [0, 90])}${array(2, [180, 90])}`, 'deg')).toEqual([
      [{ 1: 500, 3: 2500 }, 100, 0],
      [{ 1: 1500, 3: 1500 }, 100, 0],
    ]);
  });

  test.each([
    [blenderBinary(frames).subarray(0, -3), 'frame 4: the file is cut short'],
    [blenderBinary(frames).fill(0, 10, 11), 'frame 2: its bytes are not a servo position'],
    [blenderHeader(frames).split('};')[0], 'the file is cut short'],
    [blenderHeader(frames).replace('0x05', 'HIGH'), 'line 6: "HIGH" is not a whole number'],
    ['const int Neck[1] PROGMEM = {90};', 'line 1: this array has no servo ID'],
  ])('refuses bad file %#', (file, reason) => expect(read(file, 'us').reason).toBe(reason));
});

describe('Lynxmotion CSV', () => {
  const file = lynxmotionCsv([
    [1, { 0: -22.5, 1: 45 }, 800],
    [1, { 0: 45 }, 500, 700],
    [2, {}, 1000],
  ]);
  const config = Buffer.from(
    lynxmotionConfig({
      0: 'true false 1000 1300 900 2200 -45 90',
      2: 'false false 1000 1500 500 2500 -90 90',
    }),
  );

  test('asks what its angles stand for', () => {
    expect(contentsOf(file)).toMatchObject({
      sequences: [],
      questions: [{ configName: 'ConfigSSC32.cfg' }],
    });
    expect(stepsOf(file, 'deg')[0]).toMatchObject([{ 0: 1250, 1: 2000, 31: 1500 }, 800, 200]);
  });

  test("scales each side of a servo's centre by its set-up, and offers its limits", () => {
    const { sequences, channels } = contentsOf(file, { config });
    expect(sequences.map(({ name }) => name)).toEqual(['Arm 1', 'Arm 2']);
    expect(stepsOf(file, { config }).map(([pose]) => [pose[0], pose[2]])).toEqual([
      [1100, undefined],
      [1750, undefined],
    ]);
    expect(channels[0]).toMatchObject({ channel: 0, minUs: 900, maxUs: 2200, homeUs: 1300 });
  });

  test.each([
    ['decimal commas', file.replace('.', ',')],
    ['commas and quotes', file.replace(/[^;\r\n]+/g, '"$&"').replaceAll(';', ',')],
    ['exponents', file.replace('-22.5', '-2.25E+01')],
    ['a title and empty rows', `Arm of 2013\n\n${file};;;;\n`],
  ])('reads what a spreadsheet saved with %s', (_, saved) => {
    expect(stepsOf(saved, 'deg')).toEqual(stepsOf(file, 'deg'));
  });

  test('on a smaller board, leaves out only the pins that never move', () => {
    const moving = lynxmotionCsv([
      [1, {}, 100],
      [1, { 20: 9 }, 100],
    ]);
    const { sequences } = contentsOf(moving, { unit: 'deg', board: BOARD_PROFILES.standard });
    expect(sequences[0].steps.jointIds.slice(-2)).toEqual([16, 21]);
  });

  test.each([
    [file.replace('-22.5', '-50'), config, 'line 2: PIN0 is at -50°, outside -45° to 90°'],
    [file.replace('-22.5', 'x'), config, 'line 2: PIN0 "x" is not a number'],
    [file.replaceAll('1000', '1.000'), config, 'line 4: TMAX "1.000" is not a time such as 1000'],
    [file.slice(0, -40), config, 'line 4: TMAX "" is not a time such as 1000'],
    [file, Buffer.from(file), 'that is not a whole ConfigSSC32.cfg'],
    [config, null, 'this is the set-up of a Lynxmotion CSV file. Choose that file first'],
  ])('refuses bad file %#', (bad, config, reason) =>
    expect(read(bad, { config }).reason).toBe(reason),
  );
});

describe('LeRobot calibration', () => {
  test('gives names and limits to the step, with no homing offset applied', () => {
    const { channels } = contentsOf(
      leRobotJson({ shoulder_pan: [1, 357, 3067], gripper: [6, 2050, 4095] }),
    );
    const inSteps = (us) => toBoardValue(us, { min: 0, max: 4095 });
    expect(
      channels.map((one) => [
        one.channel,
        one.name,
        ...[one.minUs, one.maxUs, one.homeUs].map(inSteps),
      ]),
    ).toEqual([
      [1, 'shoulder pan', 357, 3067, 2047],
      [6, 'gripper', 2050, 4095, 2050],
    ]);
  });

  test.each([
    [{ pan: [1, 0, 4096] }, 'pan.range_max: position 4096 is outside 0-4095'],
    [{ pan: [1, 900, 800] }, 'pan: range_min is above range_max'],
    [{ pan: [1, 0, 9], tilt: [1, 0, 9] }, 'two motors have the ID 1'],
  ])('refuses %j', (motors, reason) => expect(read(leRobotJson(motors)).reason).toBe(reason));
});

test.each([
  ['Maestro', maestroXml([{}], [[100, '6000']])],
  ['Blender', blenderJson([{ 0: 1500 }], 10)],
])("%s's 0 stays 0 on a board that counts from 0", (_, file) => {
  const options = { unit: 'us', board: BOARD_PROFILES['ssc-32'] };
  expect(stepsOf(file, options)).toEqual([[{ 0: 1500 }, 100, 0]]);
  expect(contentsOf(file, options).notices.join()).not.toContain('counts from');
  expect(contentsOf(file, 'us').notices.join()).toContain('0 is channel 1 here');
});

describe('the rig file', () => {
  const edited = (edit) => {
    const json = JSON.parse(rigText());
    edit(json);
    return JSON.stringify(json);
  };

  test('round-trips exactly', () => {
    const file = rigText();
    expect(unpacked(contentsOf(file).rig)).toStrictEqual(unpacked(sampleRig()));
    expect(rigText(contentsOf(file).rig)).toBe(file);
  });

  test('cannot carry the state of the UDP server', () => {
    const file = edited(({ device }) =>
      Object.assign(device.remote, { enabled: true, paused: false }),
    );
    expect(contentsOf(file).rig.device.remote).toEqual(sampleRig().device.remote);
  });

  test.each([
    [(rig) => (rig.version = 3), /^this rig file is version 3.*Update the app/],
    [(rig) => delete rig.groups[0].name, /^groups\[0\].name: it is missing$/],
    [(rig) => (rig.sequences[0].id = 'a#1'), /^sequences: an id is up to 64/],
    [(rig) => (rig.joints[3].id = 3), /^joints: two joints share an id$/],
    [(rig) => rig.groups.push({ ...rig.groups[0], id: 'b' }), /^groups: two groups share a slot$/],
    [(rig) => (rig.joints[0].mirrors = 2), /^joints: channel 1 cannot mirror channel 2/],
    [
      (rig) => (rig.sequences[0].steps[1].pose[1] = 90),
      /^sequences\[0\]\.steps\[1\]\.pose: channel 1 pulse 90 is outside 500-2500$/,
    ],
  ])('refuses bad file %#', (edit, reason) => expect(read(edited(edit)).reason).toMatch(reason));
});

describe('any file', () => {
  const ANSWERS = { unit: 'us', config: Buffer.from(lynxmotionConfig({})) };

  test.each([
    ['a line', () => '#1P900'.repeat(1e6), 'line 1: it is longer than 20000 characters'],
    ['steps', () => '#1P900T1\n'.repeat(MAX_STEPS + 1), 'at most 200000 steps'],
    ['sequences', () => '; Sequence: A\n#1P900T1\n'.repeat(1001), 'at most 1000 sequences'],
    ['tags', () => `<a>${'<a/>'.repeat(2_000_000)}`, 'more than 2000000 tags or objects'],
    ['objects', () => '['.repeat(2_000_001), 'more than 2000000 tags or objects'],
    ['nesting', () => '<a>'.repeat(100_000), 'nested too deeply'],
  ])('is refused past the limit of %s', (_, make, reason) => {
    expect(read(make()).reason).toContain(reason);
  });

  const files = [
    rigText(),
    maestroXml([{ name: 'Épaule 🦾' }], [[100, '6000']]),
    rtrobotXml([['A &amp; B', '#1P900T100D5']]),
    blenderJson([{ 0: 900 }]),
    blenderHeader([{ 0: 900 }]),
    lynxmotionCsv([[1, { 0: 9 }, 100]]),
    leRobotJson({ pan: [1, 0, 9] }),
    '; Sequence: 歩く\r\n#1P900T100\r\nD5\r',
  ];

  test.each([...files.keys()])(
    'reads the same when padded, or in pieces of one byte: %d',
    (index) => {
      const found = ({ value: { sequences, channels } }) => unpacked({ sequences, channels });
      for (const encoding of ['utf8', 'utf16le']) {
        const bytes = Buffer.from(`\uFEFF \r\n${files[index]}\n\0\0`, encoding);
        const pieces = [...bytes].map((byte) => Buffer.of(byte));
        expect(found(readPieces(pieces, ANSWERS))).toEqual(found(read(files[index], ANSWERS)));
      }
    },
  );

  test('names the right line, wherever its pieces end', () => {
    expect(read(`${'#1P900T100 \r\n'.repeat(5000)}#1P9T100`).reason).toMatch(/^line 5001: /);
  });

  test('with bytes cut out or changed is read or refused, and never crashes', () => {
    const damage = fc.tuple(
      fc.constantFrom(...files),
      fc.nat(),
      fc.nat(20),
      fc.string({ maxLength: 3 }),
    );
    fc.assert(
      fc.property(damage, ([file, at, length, insert]) => {
        const start = at % file.length;
        const reading = read(file.slice(0, start) + insert + file.slice(start + length), ANSWERS);
        expect(reading.ok ? reading.value.format : reading.reason).toMatch(/\w/);
      }),
      { seed: 5, numRuns: 1000 },
    );
  });
});
