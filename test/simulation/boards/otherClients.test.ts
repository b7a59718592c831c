import { DRIVERS } from '../../../src/engine/drivers';
import type { Driver, Frames } from '../../../src/engine/drivers/driver';
import {
  BOARD_PROFILES,
  channelsOf,
  toPulseUs,
  type BoardName,
} from '../../../src/model/boards/board';
import { mapPose, targetsIn, type Pose } from '../../../src/model/poses/pose';
import { withVirtualBoard } from '../../../src/platforms/virtual';
import { openFeetechServoTs, openFirmataIo } from '../../support/peers/clients';
import { createFakeClock } from '../../support/simulated/fakeClock';
import { bytesOf, hexOf } from '../../support/simulated/onVirtualBoard';
import { NO_DEVICES, openVirtualBoard } from '../../support/simulated/virtualBench';

const hex = (frames: Frames) => hexOf(Buffer.concat(frames));

function setUp(name: BoardName) {
  const board = BOARD_PROFILES[name];
  const clock = createFakeClock();
  const { serial, virtualBoard } = withVirtualBoard(NO_DEVICES, clock, { pluggedIn: true });
  virtualBoard.setFirmware(board.firmware, channelsOf(board).length);
  const driver = DRIVERS[board.firmware](board);
  const move = (pose: Pose, timeMs = 0) =>
    driver.move({
      targets: targetsIn(mapPose(pose, (value) => toPulseUs(value, board.unit.range))),
      timeMs,
    });
  const driven = () => virtualBoard.horns().filter(({ pulseUs }) => pulseUs !== null);
  return { board, clock, serial, driver, move, driven };
}

test('firmata-io drives the virtual Arduino, with the bytes that our driver writes', async () => {
  const { clock, serial, driver, move, driven } = setUp('firmata');
  const { io, writes } = await openFirmataIo(serial);
  io.reportVersion(() => io.queryFirmware(() => {}));
  await clock.advance(200);
  expect([io.isReady, io.firmware.name, io.pins.length]).toEqual([true, 'StandardFirmata.ino', 20]);

  writes.length = 0;
  const pose = { 9: 1234, 16: 2345 };
  const targets = targetsIn(pose);
  for (const { channel, pulseUs } of targets) {
    io.servoConfig(channel, 500, 2500);
    io.servoWrite(channel, pulseUs);
  }
  await clock.advance(20);
  expect(driven()).toEqual(targets);
  expect(hex(driver.prepare!({ targets, timeMs: 0 }, move(pose)))).toBe(`FF ${hex(writes)}`);

  io.servoWrite(9, 500);
  await clock.advance(20);
  expect(driven()[0]).toEqual({ channel: 9, pulseUs: 2500 });
});

test("our PCA9685 messages are firmata-io's I2C writes", async () => {
  const { serial, move } = setUp('firmata-pca9685');
  const { io, writes } = await openFirmataIo(serial);
  io.i2cConfig(0);
  io.i2cWrite(0x41, 0x0a, [0, 0, 0x33, 0x01, 0, 0, 0xcd, 0x00]);
  expect(hex(move({ 17: 1500, 18: 1000 }))).toBe(hex(writes.slice(1)));
});

test('feetech-servo-ts drives the virtual STS servos, with the bytes that our driver writes', async () => {
  const { clock, serial, driver, move, driven } = setUp('feetech-sts');
  const { client, writes } = await openFeetechServoTs(serial);
  const answered = async <Value>(asked: Promise<Value>) => (await clock.advance(2000), asked);
  await answered(
    client.syncWritePosition([
      { id: 1, position: 1 },
      { id: 2, position: 4094 },
    ]),
  );
  expect([...(await answered(client.syncReadPosition([1, 2])))]).toEqual([
    [1, 1],
    [2, 4094],
  ]);
  expect(hex(writes)).toBe(
    hex([...move({ 1: 1, 2: 4094 }), driver.askPositions!([1, 2])[0].frame]),
  );

  // Torque alone sends a servo to its stale goal, which is why our driver never sends it alone.
  await answered(client.enableTorque(3));
  expect(driven()[2]).toEqual({ channel: 3, pulseUs: 500 });
});

type Encode = (driver: Required<Driver>, move: ReturnType<typeof setUp>['move']) => Frames;
const NO_HALT = { channels: [], halted: [], neutrals: [], endsProgram: true };
const framesOf = (questions: { frame: Uint8Array }[]) => questions.map(({ frame }) => frame);

// As Pololu's maestro-arduino and the Python package lewansoul-lx16a wrote them. Neither is on npm.
test.each<[BoardName, string, Encode, Record<number, number | null>, string]>([
  ['maestro-12', '84 02 48 26', (_, move) => move({ 2: 1234 }), { 2: 1234 }, ''],
  [
    'maestro-12',
    '9F 02 03 20 1F 44 3E',
    (_, move) => move({ 3: 1000, 4: 2001 }),
    { 3: 1000, 4: 2001 },
    '',
  ],
  [
    'maestro-12',
    '84 02 48 26 84 02 00 00',
    ({ relax }, move) => [...move({ 2: 1234 }), ...relax([2])],
    { 2: null },
    '',
  ],
  ['lx-16a', '55 55 02 07 01 6F 01 EE 02 95', (_, move) => move({ 2: 367 }, 750), { 2: 1234 }, ''],
  [
    'lx-16a',
    '55 55 02 07 01 6F 01 EE 02 95 55 55 FE 03 0C F2',
    ({ stop }, move) => [...move({ 2: 367 }, 750), ...stop(NO_HALT)],
    { 2: 1500 },
    '',
  ],
  [
    'lx-16a',
    '55 55 02 04 1F 00 DA 55 55 02 04 0D 09 E3',
    ({ relax, renumber }) => [...relax([2]), ...renumber(2, 9)],
    { 9: null },
    '',
  ],
  [
    'lx-16a',
    '55 55 02 03 1C DE',
    ({ askPositions }) => framesOf(askPositions([2])),
    {},
    '55 55 02 05 1C F4 01 E7',
  ],
  [
    'lx-16a',
    '55 55 02 03 20 DA 55 55 02 03 1A E0 55 55 02 03 1B DF',
    ({ askHealth }) => framesOf(askHealth(2)),
    {},
    '55 55 02 04 20 00 D9 55 55 02 04 1A 1F C0 55 55 02 05 1B E8 1C D9',
  ],
  [
    'hiwonder-lsc',
    '55 55 0B 03 02 EE 02 02 D2 04 05 D1 07 55 55 04 14 01 02',
    ({ relax }, move) => [...move({ 2: 1234, 5: 2001 }, 750), ...relax([2])],
    { 2: null, 5: 2001 },
    '',
  ],
])(
  'on %s, %s is what our driver writes, and the virtual board obeys it',
  async (name, bytes, encode, pulsesUs, answer) => {
    const { board, driver, move } = setUp(name);
    expect(hex(encode(driver as Required<Driver>, move))).toBe(bytes);
    const bench = await openVirtualBoard(board.firmware, channelsOf(board).length, board.baud);
    await bench.send(Buffer.from(bytesOf(bytes)).toString('latin1'));
    expect(hexOf(Buffer.from(await bench.replies(), 'latin1'))).toBe(answer);
    for (const [channel, pulseUs] of Object.entries(pulsesUs))
      expect(bench.pulse(Number(channel))).toBe(pulseUs);
  },
);
