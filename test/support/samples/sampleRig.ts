import * as v from 'valibot';
import { DeviceSchema, writeRig, type RigFile } from '../../../src/formats/rigFile';
import { defaultJoint } from '../../../src/model/joints/joint';
import { robotOf } from '../../../src/model/robot';
import { StepList } from '../../../src/model/sequences/stepList';

export const rigText = (rig = sampleRig()): string => [...writeRig(rig)].join('');

const DEVICE = {
  settings: {
    baud: 57600,
    dataBits: 7,
    parity: 'even',
    stopBits: 2,
    lineByDeviceKind: { '1a86:7523': { baud: 9600, dataBits: 8, parity: 'none', stopBits: 1 } },
    lineUnclaimed: true,
    lineEnding: 'lf',
    autoConnect: false,
    keepAwake: true,
    maxLogLines: 500,
  },
  remote: { port: 6123, forwardReplies: false, approvedOnly: true, approvedHosts: ['127.0.0.1'] },
  savedCommands: [
    {
      id: 'command-a',
      label: 'Version',
      text: 'VER',
      createdAt: 12,
      mode: null,
      lineEnding: null,
      repeatMs: null,
      order: null,
    },
  ],
};

/** A rig in which little is left at its default. */
export const sampleRig = (): RigFile => ({
  ...sampleRobot(),
  device: v.parse(DeviceSchema, DEVICE),
});

const sampleRobot = () =>
  robotOf({
    name: 'Arm',
    board: 'torobot-24',
    groupRun: 'pose',
    control: { timeMs: 250, live: true, channels: [{ channel: 1, enabled: true, pulseUs: 1234 }] },
    joints: [
      {
        ...defaultJoint(1),
        name: 'Épaule "gauche" 🦾',
        minUs: 800,
        maxUs: 2200,
        homeUs: 1400,
        angleScale: { degreesAt500Us: -90.5, degreesAt2500Us: 90 },
      },
      { ...defaultJoint(2), mirrors: 1, hidden: true },
      { ...defaultJoint(3), continuous: true },
      { ...defaultJoint(4), speedCapUsPerS: 400, channel: 7, trimUs: -12, reversed: true },
    ],
    groups: [
      {
        id: 'group-a',
        slot: 2,
        name: 'Rest',
        members: [{ channel: 1, pulseUs: 900 }],
        timeMs: 300,
        repeat: 2,
        updatedAt: 11,
      },
    ],
    sequences: [
      {
        id: 'sequence-a',
        name: 'Pick',
        createdAt: 13,
        steps: StepList.of([
          { name: 'Reach', pose: { 1: 1000 }, moveMs: 500, holdMs: 100, easing: 'linear' },
          { pose: { 1: 2000 }, moveMs: 2000, holdMs: 0, easing: 'ease-in-out' },
        ]),
      },
    ],
  });
