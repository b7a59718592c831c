import type { Clock } from '../../../src/ports/clock';
import type {
  LineSettings,
  Serial,
  SerialDevice,
  SerialListener,
  Signals,
} from '../../../src/ports/serial';

interface Write {
  text: string;
  atMs: number;
  /** When its last byte reaches the board. */
  landsAtMs: number;
  /** The cable came out, or the write failed, part of the way through. `text` is what arrived. */
  cut: boolean;
}

export const CH340: SerialDevice = {
  id: 'ch340',
  name: 'CH340',
  vendorId: 0x1a86,
  productId: 0x7523,
  driver: 'simulated',
  isVirtual: false,
  isPreferred: true,
  hasPermission: true,
};

/** A driver with an endless buffer in front of a wire, as on a desktop. It notes every byte's time. */
export function createSimulatedSerial(clock: Clock, startDevices = [CH340]) {
  let devices = startDevices;
  let listener: SerialListener | null = null;
  let onChanged = () => {};
  let byteMs = 1;
  let nextFault: { afterBytes: number } | 'hang' | null = null;
  const writes: Write[] = [];
  const line = {
    writes,
    opens: [] as LineSettings[],
    signals: [] as (Signals & { atMs: number })[],
    grantsPermission: true,
    permissionRequests: 0,
    openError: null as string | null,
    /** The driver holds each write this long before it says that it has it. */
    stallMs: 0,
    /** The driver is holding bytes that the device will not take. */
    isStalled: false,

    /** Everything written, without line endings. */
    lines: () => writes.map(({ text }) => text.replace(/\r\n$/, '')),
    take: () => line.lines().filter(() => writes.shift()),
    say: (text: string | Uint8Array) => listener?.onData(Buffer.from(text)),
    failNextWrite: (fault: typeof nextFault) => (nextFault = fault),
    breakRead: () => listener?.onLost('error', 'read failed'),

    setDevices(next: SerialDevice[]) {
      devices = next;
      onChanged();
    },
    unplug(firstSign: 'detached' | 'error' = 'detached') {
      for (const write of writes.filter(({ landsAtMs }) => landsAtMs > clock.nowMs())) {
        const lostCount = Math.ceil((write.landsAtMs - clock.nowMs()) / byteMs);
        write.text = write.text.slice(0, Math.max(0, write.text.length - lostCount));
        Object.assign(write, { cut: true, landsAtMs: clock.nowMs() });
      }
      devices = [];
      listener?.onLost(firstSign, 'gone');
      listener = null;
      onChanged();
    },
    plug: () => line.setDevices([CH340]),
  };

  const serial: Serial = {
    list: async () => devices,
    onDevicesChanged(callback) {
      onChanged = callback;
      return () => {};
    },
    async requestPermission() {
      line.permissionRequests++;
      return line.grantsPermission;
    },
    async open(_id, settings, opened) {
      if (line.openError) throw new Error(line.openError);
      if (listener) throw new Error('The port is already open');
      let writing = false;
      const configure = async (next: LineSettings) => {
        line.opens.push(next);
        byteMs = 10_000 / next.baud;
      };
      await configure(settings);
      listener = opened;
      return {
        configure,
        dropStalled: () => line.isStalled,
        setSignals: async (levels) => void line.signals.push({ ...levels, atMs: clock.nowMs() }),
        close: async () => void (listener === opened && (listener = null)),
        async write(bytes) {
          if (listener !== opened) throw new Error('closed');
          if (writing) throw new Error('overlapping write');
          const fault = nextFault;
          nextFault = null;
          if (fault === 'hang') return new Promise(() => {});
          const text = Buffer.from(bytes.subarray(0, fault?.afterBytes)).toString('latin1');
          const startMs = Math.max(clock.nowMs(), writes.at(-1)?.landsAtMs ?? 0);
          const landsAtMs = startMs + text.length * byteMs;
          writes.push({ text, atMs: clock.nowMs(), landsAtMs, cut: fault !== null });
          writing = true;
          await (line.stallMs > 0
            ? new Promise<void>((resolve) => clock.at(clock.nowMs() + line.stallMs, resolve))
            : Promise.resolve());
          writing = false;
          if (fault) throw new Error('timed out');
        },
      };
    },
  };
  return { serial, line };
}
