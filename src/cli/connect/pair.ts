import { createInterface } from 'node:readline';
import * as v from 'valibot';
import { isCodeOf, TypedCodeSchema, type Hello } from '../../model/sharing';
import { createSecretFile } from '../../platforms/node/secretFile';
import { check, readJson } from '../../support/check';
import { attempt, valueOf } from '../../support/result';
import type { Address } from '../remote/address';
import { dial, greet, REFUSALS, type Line } from './dial';

const PATIENCE_MS = 5000;
const NOT_ITS_CODE =
  'That code is mistyped, or belongs to another robot than the one that answered.';

/** This computer's key for each robot, by the fingerprint of the robot's certificate. */
const KeysSchema = v.record(v.string(), v.string());

export interface Pass {
  fingerprint: Uint8Array;
  key: string;
}

/** Dials, and says nothing to any device but the one with that certificate. */
export async function dialPinned(
  address: Address,
  pinned: Uint8Array,
  patienceMs = PATIENCE_MS,
): Promise<Line> {
  const line = await dial(address, patienceMs);
  if (Buffer.compare(line.fingerprint, pinned) === 0) return line;
  line.socket.destroy();
  throw new Error(`Another device has taken the robot's address, ${address.host}.`);
}

async function askForCode(fingerprint: Uint8Array): Promise<string> {
  const prompt = 'Type the pairing code that the robot shows: ';
  process.stderr.write(prompt);
  for await (const typed of createInterface(process.stdin)) {
    const code = check(TypedCodeSchema, typed);
    if (code.ok && isCodeOf(fingerprint, code.value)) return code.value;
    process.stderr.write(`${NOT_ITS_CODE}\n${prompt}`);
  }
  throw new Error('This computer is not paired with that robot. Pass its code with --code.');
}

/** Checks that the robot still knows this computer, and pairs the two if not. */
export async function pairWith(
  address: Address,
  dataFolder: string,
  givenCode?: string,
): Promise<Pass> {
  const first = await dial(address, PATIENCE_MS);
  first.socket.destroy();
  const { fingerprint } = first;
  const name = Buffer.from(fingerprint).toString('hex');
  const file = createSecretFile(dataFolder, 'robots.json');

  async function readKeys(): Promise<Record<string, string>> {
    const read = readJson(KeysSchema, await file.read());
    return read.ok ? read.value : {};
  }
  const show = async (proof: Pick<Hello, 'key' | 'code'>): Promise<string> =>
    greet(await dialPinned(address, fingerprint), { ...proof, isScreen: false }, (pipe) =>
      pipe.close(),
    );

  const kept = (await readKeys())[name];
  if (kept !== undefined) {
    const known = await attempt(show({ key: kept }));
    if (known.ok || known.reason !== REFUSALS.unpaired) return { fingerprint, key: valueOf(known) };
  }

  const code = givenCode ?? (await askForCode(fingerprint));
  if (!isCodeOf(fingerprint, code)) throw new Error(NOT_ITS_CODE);
  const key = await show({ code });
  await file.write(JSON.stringify({ ...(await readKeys()), [name]: key }));
  return { fingerprint, key };
}
