export const POSE = '#1P1500T500\r\n';

export const poseCount = async (phone) => (await phone.usb.written).split(POSE).length - 1;

export const stateOf = async (phone, name: string) =>
  (await phone.screen.find(name)).props.accessibilityState;

export async function saveGroup(phone) {
  await phone.tap('Channel 1 enabled');
  await phone.tap('Save as group 1');
}

/** Resolves with the time at which the first pose was written. */
export async function startRepeat(phone, count: number) {
  await saveGroup(phone);
  await phone.tap('Groups');
  await phone.type('Repeat group 1', `${count}`);
  await phone.submit('Repeat group 1');
  await phone.tap('Run group 1');
  await phone.tap(/^Pose only/);
  return phone.usb.writes[0].atMs;
}

export const passTo = async (phone, timeMs: number) => phone.pass(timeMs - (await phone.nowMs()));

export async function switchRemoteOn(phone) {
  await phone.tap('Remote');
  await phone.tap('UDP server');
}

/** From the Groups tab, and back to it. */
export async function importFile(phone, name: string, text: string) {
  phone.files.offer(name, text);
  await phone.tap('Sequences');
  await phone.tap('Import');
  await phone.tap('Choose a file');
  await phone.see('Importing moves no servo');
  await phone.tap('Import');
  await phone.see(/^Imported /m);
}

export async function createFromTemplate(phone, tile: RegExp) {
  await phone.tap('Start from a template');
  await phone.tap(tile);
  await phone.tap('Create robot');
  await phone.tap('It is wired as listed');
}
