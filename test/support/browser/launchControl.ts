import { defaultJoint, type Joint } from '../../../src/model/joints/joint';
import type { Step } from '../../../src/model/sequences/sequence';
import { controlScreen } from './controlScreen';
import { launchApp, waitFor, type LaunchOptions } from './launchApp';
import { seedDataFolder } from '../real/seedDataFolder';

export interface Options extends LaunchOptions {
  /** Stored beforehand, by id: `settings`, `remote` and `control`. */
  preferences?: Record<string, object>;
  /** Stored beforehand: what differs from the default, by channel. */
  channels?: Record<number, Partial<Joint>>;
  /** Stored beforehand, by slot. */
  groups?: Record<number, object>;
  /** Stored beforehand: steps, by name. */
  sequences?: Record<string, Step[]>;
}

/** The app on its Control screen, with its controls by name. */
export async function launchControl(start: Options = {}) {
  const { preferences = {}, channels = {}, groups = {}, sequences = {}, ...options } = start;
  const setups = Object.entries(channels).map(([channel, joint]) => [
    channel,
    { ...defaultJoint(Number(channel)), ...joint },
  ]);
  const dataFolder = await seedDataFolder({
    preferences,
    groups,
    sequences: Object.fromEntries(
      Object.entries(sequences).map(([name, steps], index) => [
        `s${index}`,
        { id: `s${index}`, name, steps, createdAt: index },
      ]),
    ),
    channels: Object.fromEntries(setups),
  });
  const app = await launchApp({ dataFolder, ...options });

  /** A peer, once the server answers: it starts a moment after the bar says Connected. */
  async function reachByUdp() {
    const prober = await app.createPeer();
    await waitFor(async () => {
      if (prober.received.length > 0) return;
      await prober.send('PING');
      throw new Error('The UDP server does not answer');
    });
    return app.createPeer();
  }

  return Object.assign(app, controlScreen(app.page), { reachByUdp });
}

export type App = Awaited<ReturnType<typeof launchControl>>;
