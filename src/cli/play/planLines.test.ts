import { defaultJoint } from '../../model/joints/joint';
import { planLines } from './planLines';

const step = (pose, moveMs, easing = 'linear') => ({ pose, moveMs, holdMs: 0, easing });

function plan(steps, { passCount = 1, setups = [], ...status } = {}) {
  const file = { sequences: [{ name: '', steps }], setups };
  const { value } = planLines(file, passCount, {
    board: 'standard',
    baud: 115200,
    pose: {},
    joints: [],
    locked: [],
    resting: {},
    ...status,
  });
  return { ...value, lines: [...value.lines] };
}

const texts = (lines) => lines.map(({ text }) => text);

describe('planLines', () => {
  test('it eases only from a position that it has commanded itself', () => {
    const steps = [step({ 1: 2000 }, 200, 'ease-in'), step({ 1: 1000 }, 100)];
    const { lines, totalMs } = plan(steps, { passCount: 3, pose: { 1: 1200 } });
    const eased = ['#1P1250T100', '#1P2000T100', '#1P1000T100'];
    expect(texts(lines)).toEqual(['#1P2000T200', '#1P1000T100', ...eased, ...eased]);
    expect(totalMs).toBe(900);
  });

  test("a rig file's mirrors and speed caps hold", () => {
    const setups = [
      { ...defaultJoint(1), speedCapUsPerS: 2000 },
      { ...defaultJoint(2), mirrors: 1 },
    ];
    const { lines } = plan([step({ 1: 1000 }, 1000), step({ 1: 1800 }, 100)], { setups });
    expect(lines[1]).toMatchObject({ text: '#1P1800#2P1200T400', lastsMs: 400 });
  });

  test("a rig file's joints go to their channels with their trims, within the device's limits", () => {
    const setups = [{ ...defaultJoint(1), channel: 4, trimUs: 30, reversed: true }];
    const joints = [{ channel: 4, min: 1500, max: 2030 }];
    expect(texts(plan([step({ 1: 1000, 4: 900 }, 100)], { setups, joints }).lines)).toEqual([
      '#1P900#4P2030T100',
    ]);
  });

  test("the device's caps set the pace from where its servo rests, and its wheel ends at rest", () => {
    const joints = [
      { channel: 1, speedCap: 1000 },
      { channel: 6, continuous: true, home: 1485 },
    ];
    const steps = [step({ 1: 1600, 6: 1850 }, 100), step({ 1: 1400 }, 100)];
    expect(plan(steps, { joints, resting: { 1: 1000 } }).lines).toEqual([
      { text: '#1P1600#6P1850T600', lastsMs: 600 },
      { text: '#1P1400T200', lastsMs: 200 },
      { text: '#6P1485T100', lastsMs: 0 },
    ]);
  });

  test.each([
    [{}, 10, null],
    [{ baud: 1000 }, 132, 'wire'],
    [{ board: 'torobot-16' }, 100, 'board'],
  ])('a 10 ms step on %j lasts %i ms', (status, lastsMs, slowedBy) => {
    expect(plan([step({ 1: 1000 }, 10)], status)).toMatchObject({
      lines: [{ text: '#1P1000T100', lastsMs }],
      slowedBy,
    });
  });
});
