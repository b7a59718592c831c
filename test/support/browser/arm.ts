import type { RobotScreens } from './robotScreens';

/** The arm of docs/guides/arm.md, channel 1 first. */
const ARM_JOINTS = [
  { Name: 'Base', Minimum: 700, Maximum: 2300 },
  { Name: 'Shoulder', Minimum: 1000, Maximum: 2100 },
  { Name: 'Elbow', Minimum: 800, Maximum: 2200 },
  { Name: 'Wrist', Minimum: 900, Maximum: 2100 },
  { Name: 'Twist', Minimum: 600, Maximum: 2400 },
  { Name: 'Gripper', Minimum: 1200, Maximum: 1900 },
];

/** Each step's name, and the sliders that are moved before it is captured. */
export const PICK_AND_PLACE: [string, Record<number, number>][] = [
  ['Above part', { 1: 1100, 6: 1250 }],
  ['Reach', { 2: 1900, 3: 1150, 4: 1750 }],
  ['Grip', { 6: 1800 }],
  ['Lift', { 2: 1500, 3: 1500, 4: 1500 }],
  ['Swing', { 1: 1950, 5: 1900 }],
  ['Lower', { 2: 1850, 3: 1200, 4: 1700 }],
  ['Release', { 6: 1250 }],
  ['Back off', { 2: 1500, 3: 1500, 4: 1500 }],
];

/** From Control, and back to it. */
export async function setUpArm(screens: RobotScreens) {
  await screens.openSetup(1);
  for (const [index, joint] of ARM_JOINTS.entries()) {
    await screens.role('heading', `Channel ${index + 1}`).waitFor();
    await screens.fill(joint);
    if (index < ARM_JOINTS.length - 1) await screens.press('Save and next');
  }
  await screens.press('Hide channels 7-16', 'Save');
}

export async function capturePickAndPlace(screens: RobotScreens) {
  for (const [index, [, pulses]] of PICK_AND_PLACE.entries()) {
    await screens.pose(pulses);
    await screens.press(`Capture step ${index + 1}`);
  }
}
