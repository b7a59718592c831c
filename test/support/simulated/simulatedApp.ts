import type { Atom } from 'jotai/vanilla';
import { createEngine, type EngineOptions } from '../../../src/engine/createEngine';
import { defaultJoint, type Joint } from '../../../src/model/joints/joint';
import { targetsIn, type Pose } from '../../../src/model/poses/pose';
import type { Settings } from '../../../src/model/settings';
import type { Step } from '../../../src/model/sequences/sequence';
import { StepList } from '../../../src/model/sequences/stepList';
import type { Result } from '../../../src/support/result';
import { withVirtualBoard } from '../../../src/platforms/virtual';
import type { Ports } from '../../../src/ports';
import type { Activity, BackgroundAction } from '../../../src/ports/background';
import type { NetworkAddress } from '../../../src/ports/networkInfo';
import type { Serial, SerialDevice } from '../../../src/ports/serial';
import type { Storage } from '../../../src/ports/storage';
import type { Datagram, Peer, UdpListener } from '../../../src/ports/udp';
import { createFakeClock } from './fakeClock';
import { createSimulatedSerial } from './simulatedSerial';
import { createSimulatedSharing } from './simulatedSharing';
import { createSimulatedSound } from './simulatedSound';

export const SCRIPT: Peer = { host: '192.168.1.20', port: 50_000 };
export const PHONE: NetworkAddress = { host: '192.168.1.5', prefixLength: 24, others: [] };

export function createMemoryStorage() {
  const documents = new Map<string, string>();
  const storage = {
    documents,
    failure: null as string | null,
    load: async () => [...documents].map(([key, json]) => ({ key, json })),
    async apply(changes) {
      if (storage.failure) throw new Error(storage.failure);
      for (const { key, json } of changes) {
        if (json === null) documents.delete(key);
        else documents.set(key, json);
      }
    },
  } satisfies Storage & Record<string, unknown>;
  return storage;
}

function createSimulatedNetwork(nowMs: () => number) {
  let listener: UdpListener | null = null;
  let address: NetworkAddress | null = PHONE;
  let onChange = () => {};
  const network = {
    sent: [] as (Peer & { bytes: Buffer; text: string; atMs: number })[],
    busyPorts: [] as number[],
    boundPort: null as number | null,
    send: (text: string | Uint8Array, from: Omit<Datagram, 'bytes'> = SCRIPT) =>
      listener?.onDatagram({ ...from, bytes: Buffer.from(text) }),
    takeAnswers: () => network.sent.splice(0).map(({ text }) => text),
    setAddress(next: NetworkAddress | null) {
      address = next;
      onChange();
    },
  };
  const ports: Pick<Ports, 'udp' | 'networkInfo'> = {
    networkInfo: {
      getAddress: async () => address,
      onChange: (callback) => ((onChange = callback), () => {}),
    },
    udp: {
      async bind(port, bound) {
        if (network.busyPorts.includes(port) || network.boundPort !== null) {
          return { fault: { code: 'EADDRINUSE', message: 'busy' } };
        }
        listener = bound;
        network.boundPort = port;
        const send = (peer: Peer, bytes: Uint8Array) =>
          network.sent.push({
            ...peer,
            bytes: Buffer.from(bytes),
            text: Buffer.from(bytes).toString(),
            atMs: nowMs(),
          });
        const close = async () => void (listener = network.boundPort = null);
        return { socket: { boundHost: '0.0.0.0', send, close } };
      },
    },
  };
  return { network, ports };
}

export function valueOf<Value>(result: Result<Value>) {
  if (!result.ok) throw new Error(result.reason);
  return result.value;
}

export const step = (pose: Pose, moveMs: number, rest: Partial<Step> = {}): Step => ({
  pose,
  moveMs,
  holdMs: 0,
  easing: 'linear',
  ...rest,
});

interface Options
  extends Partial<Settings>, Pick<EngineOptions, 'overrides' | 'unattended' | 'hasOwnScreen'> {
  storage?: Storage;
  devices?: SerialDevice[];
  clock?: ReturnType<typeof createFakeClock>;
  /** In place of the simulated one. */
  serial?: Serial;
  /** Default true. */
  remote?: boolean;
  busyPorts?: number[];
}

/** The whole engine on a fake clock, connected, with its UDP server on. */
export async function startSimulatedApp(options: Options = {}) {
  const {
    storage = createMemoryStorage(),
    devices,
    clock = createFakeClock(),
    serial: givenSerial,
    remote,
    overrides,
    unattended,
    hasOwnScreen,
    busyPorts = [],
    ...settings
  } = options;
  const { serial, line } = createSimulatedSerial(clock, devices);
  const { network, ports: networkPorts } = createSimulatedNetwork(clock.nowMs);
  network.busyPorts.push(...busyPorts);
  const { network: beacon, ports: beaconPorts } = createSimulatedNetwork(clock.nowMs);
  const { sharing, listener } = createSimulatedSharing(clock);
  const { sound, speaker } = createSimulatedSound(clock);
  const background = {
    reports: [] as Activity[],
    tap: (action: BackgroundAction): unknown => action,
  };
  const ports = {
    ...networkPorts,
    beacon: beaconPorts.udp,
    sharing,
    ...withVirtualBoard(givenSerial ?? serial, clock, { pluggedIn: false }),
    clock,
    sound,
    storage,
    recordings: {} as Ports['recordings'],
    background: {
      report: (activity) => background.reports.push(activity),
      onAction: (listener) => ((background.tap = listener), () => {}),
    },
  } satisfies Partial<Ports> as Ports;
  const engine = createEngine({
    ports,
    unattended,
    hasOwnScreen,
    overrides: overrides ?? { settings },
  });
  const started = await engine.start();
  if (started.ok && remote !== false) engine.remote.configure({ enabled: true });
  await clock.advance(0);

  return {
    engine,
    clock,
    line,
    network,
    beacon,
    listener,
    background,
    speaker,
    started,
    read: <Value>(atom: Atom<Value>) => engine.atoms.get(atom),
    errors: () =>
      engine.log
        .lines()
        .filter(({ dir }) => dir === 'error')
        .map(({ text }) => text),
    setUp: (channel: number, joint: Partial<Joint>) =>
      valueOf(engine.joints.save({ ...defaultJoint(channel), ...joint })),
    saveGroup: (slot: 1 | 2 | 3, pose: Pose, timeMs = 100) =>
      valueOf(engine.groups.save(slot, { name: '', members: targetsIn(pose), timeMs })),
    addSequence: (name: string, steps: Step[]) =>
      valueOf(engine.sequences.create(name, StepList.of(steps))).id,
    editSteps(id: string, change: (steps: StepList) => StepList) {
      const sequence = engine.library.sequences.find(id);
      valueOf(engine.sequences.edit(sequence, change(sequence.steps)));
    },
    /** Puts servos at a known position, and forgets that it did. */
    async place(pose: Pose) {
      valueOf(engine.motion.move({ targets: targetsIn(pose), timeMs: 100 }));
      await clock.advance(70_000);
      line.take();
    },
  };
}

export type SimulatedApp = Awaited<ReturnType<typeof startSimulatedApp>>;

/** `#1P..#2P..T..` with every channel at the same pulse. */
export const wideLine = (channelCount: number, pulseUs: number, timeMs = 100) =>
  Array.from({ length: channelCount }, (_, index) => `#${index + 1}P${pulseUs}`).join('') +
  `T${timeMs}`;
