import { atom } from 'jotai/vanilla';
import { parse as bytesOfUuid, v4 as uuid } from 'uuid';
import * as v from 'valibot';
import { codeOf, RELEASE, type Hello, type Welcome } from '../../model/sharing';
import type { SecretFile } from '../../ports/sharing';
import { readJson } from '../../support/check';
import { takeTurns } from '../../support/turns';
import type { Basics } from '../context';

const MOST_GUESSES = 5;
const GUESSES_WITHIN_MS = 60_000;

const PairedComputerSchema = v.object({
  id: v.string(),
  name: v.string(),
  key: v.string(),
  pairedAt: v.number(),
});
export type PairedComputer = v.InferOutput<typeof PairedComputerSchema>;

type Refused = Extract<Welcome, { refusal: string }>;

/** A damaged file lets nobody in, and pairing again mends it. */
export async function readPairings(file: SecretFile): Promise<PairedComputer[]> {
  const read = readJson(v.array(PairedComputerSchema), await file.read());
  return read.ok ? read.value : [];
}

/** Who may connect, and the code that adds one more. */
export function createPairings({ clock, atoms }: Basics, file: SecretFile) {
  const allAtom = atom<PairedComputer[]>([]);
  const codeAtom = atom<string | null>(null);
  let fingerprint: Uint8Array | null = null;
  let guessedAtMs: number[] = [];
  const inTurn = takeTurns();

  const renewCode = (): void =>
    atoms.set(codeAtom, fingerprint && codeOf(fingerprint, bytesOfUuid(uuid())));

  /** One at a time, each on the file as it is now, so that no change undoes another. */
  function withAll<Value>(work: (all: PairedComputer[]) => Value | Promise<Value>): Promise<Value> {
    return inTurn(() => readPairings(file).then(work));
  }

  async function keep(all: PairedComputer[]): Promise<void> {
    await file.write(JSON.stringify(all));
    renewCode();
    atoms.set(allAtom, all);
  }

  async function pair(all: PairedComputer[], hello: Hello): Promise<PairedComputer | Refused> {
    guessedAtMs = guessedAtMs.filter((atMs) => clock.nowMs() - atMs < GUESSES_WITHIN_MS);
    if (guessedAtMs.length >= MOST_GUESSES) return { refusal: 'guesses' };
    if (hello.code !== atoms.get(codeAtom)) {
      guessedAtMs.push(clock.nowMs());
      return { refusal: 'code' };
    }
    if (hello.release !== RELEASE) return { refusal: 'release' };
    const pairing = { id: uuid(), name: hello.computer, key: uuid(), pairedAt: clock.wallMs() };
    await keep([...all, pairing]);
    return pairing;
  }

  function recognise(all: PairedComputer[], { key, release }: Hello): PairedComputer | Refused {
    const pairing = all.find((one) => one.key === key);
    if (!pairing) return { refusal: 'unpaired' };
    return release === RELEASE ? pairing : { refusal: 'release' };
  }

  return {
    allAtom,
    codeAtom,
    /** There is a code for as long as there is a certificate. */
    setCertificate(next: Uint8Array | null): void {
      fingerprint = next;
      renewCode();
    },
    refresh: () => withAll((all) => atoms.set(allAtom, all)),
    admit: (hello: Hello): Promise<PairedComputer | Refused> =>
      withAll((all) => (hello.code === undefined ? recognise(all, hello) : pair(all, hello))).catch(
        () => ({ refusal: 'storage' }),
      ),
    revoke: (id: string) => withAll((all) => keep(all.filter((one) => one.id !== id))),
  };
}
