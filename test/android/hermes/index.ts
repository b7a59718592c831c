import { describeUnless } from '../../support/real/programs';
import { temporaryFolder } from '../../support/real/temporaryFolder';
import { scriptDisk } from '../phone/disk';
import { NO_HERMES } from './programs';
import { startHermes } from './startHermes';

type Name = string | RegExp;

/** Long enough for a change to reach the screen. */
const GLANCE_MS = 100;
const PATIENCE_MS = 120_000;

/** An object inside Hermes. Awaiting a member reads it, and calls and assignments are passed on. */
function remote(order, path: string[], local = {}) {
  return new Proxy(() => {}, {
    get(_, key: string) {
      if (key in local) return local[key];
      if (key !== 'then') return remote(order, [...path, key]);
      return (resolve, reject) => order({ path }).then(resolve, reject);
    },
    set: (_, key: string, value) => Boolean(order({ path: [...path, key], assigned: [value] })),
    apply: (_, __, args) => order({ path, args }),
  });
}

/**
 * A phone whose app has not started yet. It has the members below, and through `remote` those of
 * inside/phone.ts: `await phone.usb.written`, `await phone.network.peer.send('PING')`.
 */
export async function switchOn(dataFolder = temporaryFolder()) {
  const { modules, ...disk } = scriptDisk(dataFolder);
  const { order, schedulerTimes } = await startHermes(modules);

  /** Time stands still between calls of this. */
  const pass = (passMs: number) => order({ passMs });

  async function passUntil(isDone: () => Promise<boolean>) {
    for (let waitedMs = 0, stepMs = GLANCE_MS; waitedMs < PATIENCE_MS; stepMs *= 1.5) {
      if (await isDone()) return true;
      await pass(stepMs);
      waitedMs += stepMs;
    }
    return false;
  }

  async function shows(words: Name) {
    const text = await phone.screen.text();
    return typeof words === 'string' ? text.includes(words) : words.test(text);
  }

  /** Waits for the control, and afterwards for the screen to follow. */
  const gesture =
    (kind: string) =>
    async (name: Name, ...args: unknown[]) => {
      await passUntil(() => phone.screen.has(name));
      await phone.screen[kind](name, ...args);
      await pass(GLANCE_MS);
    };

  const phone = remote(order, [], {
    ...disk,
    then: undefined,
    schedulerTimes,
    pass,
    shows,
    tap: gesture('tap'),
    type: gesture('type'),
    submit: gesture('submit'),
    /** Lets time pass until the words are on screen, and fails if they never are. */
    async see(words: Name) {
      if (await passUntil(() => shows(words))) return;
      throw new Error(`The screen never showed ${words}:\n${await phone.screen.text()}`);
    },
    async launch() {
      const methods = Object.entries(modules).map(([name, module]) => [name, Object.keys(module)]);
      await phone.start(Object.fromEntries(methods));
      await pass(GLANCE_MS);
    },
  });
  return phone;
}

/** The release bundle on Hermes, connected to a CH340. `seedDataFolder` can make the folder. */
export async function launchConnected(dataFolder?: string) {
  const phone = await switchOn(dataFolder);
  await phone.usb.attach();
  await phone.launch();
  await phone.see('Connected');
  return phone;
}

export const describeOnHermes = (title: string, checks: () => void) =>
  describeUnless(NO_HERMES, title, checks);
