import { nativeEvent } from './nativeEvent';

const CH340 = {
  productName: null,
  vendorId: 0x1a86,
  productId: 0x7523,
  driverClass: 'Ch34xSerialDriver',
  hasPermission: true,
};

export function scriptUsb(nowMs: () => number, setInFront: (inFront: boolean) => void) {
  const [onUsbEvent, onReadable, onWritten, onEnded] = Array.from({ length: 4 }, nativeEvent);
  const sessions = new Map();
  let attachments = 0;
  let isWatched = false;
  let askedAbout = null;

  const find = (id) => usb.devices.find((device) => device.id === id);
  const report = (kind, deviceId) => isWatched && onUsbEvent.emit({ kind, deviceId });
  const live = () => [...sessions].filter(([, { ended }]) => !ended);

  function end(session, detached, message) {
    sessions.get(session).ended = true;
    onEnded.emit({ session, detached, message });
  }

  function demandOpen(session) {
    if (sessions.get(session)?.ended !== false) throw new Error('The port is closed');
  }

  const usb = {
    devices: [],
    hasVendorDriver: false,
    holdsWrites: false,
    openFault: null,
    dialogCount: 0,
    readCount: 0,
    /** What the last open or configure asked for. */
    line: null,
    signals: [] as { atMs: number; dtr: boolean; rts: boolean; lineBreak: boolean }[],
    writes: [] as { atMs: number; text: string }[],
    get written() {
      return usb.writes.map(({ text }) => text).join('');
    },
    sessions,

    attach(changes = {}) {
      const device = { ...CH340, id: `/dev/bus/usb/001/00${++attachments}`, ...changes };
      usb.devices.push(device);
      report('attached', device.id);
      return device;
    },
    detach(device = usb.devices[0]) {
      usb.devices = usb.devices.filter((other) => other !== device);
      for (const [session, { deviceId }] of live()) {
        if (deviceId === device.id) end(session, true, 'The device was unplugged');
      }
      report('detached', device.id);
    },
    /** Android opens the app for the device, and grants permission with it. */
    launch(device = usb.devices[0]) {
      device.hasPermission = true;
      setInFront(true);
    },
    answerDialog(allowed: boolean) {
      askedAbout.hasPermission = allowed;
      setInFront(true);
      report('answered', askedAbout.id);
    },
    fail: (message: string) => live().forEach(([session]) => end(session, false, message)),
    say(text: string) {
      for (const [session, state] of live()) {
        if (state.unread.push(Buffer.from(text)) === 1) onReadable.emit(session);
      }
    },
  };

  const module = {
    onUsbEvent,
    onReadable,
    onWritten,
    onEnded,
    watch: async () => void (isWatched = true),
    hasVendorDriver: () => usb.hasVendorDriver,
    listDevices: async () => usb.devices.map((device) => ({ ...device })),
    async showPermissionDialog(deviceId) {
      usb.dialogCount++;
      askedAbout = find(deviceId);
      setInFront(false);
    },
    async open(session, deviceId, vendorDriver, framing) {
      sessions.set(session, { deviceId, ended: false, unread: [] });
      if (!find(deviceId)?.hasPermission) throw new Error('Android refused access');
      if (usb.openFault) throw new Error(usb.openFault);
      usb.line = { ...framing, vendorDriver };
    },
    async configure(session, framing) {
      demandOpen(session);
      Object.assign(usb.line, framing);
    },
    async setSignals(session, dtr, rts, lineBreak) {
      demandOpen(session);
      usb.signals.push({ atMs: nowMs(), dtr, rts, lineBreak });
    },
    write(session, base64) {
      if (sessions.get(session)?.ended !== false) return false;
      if (usb.holdsWrites) return true;
      usb.writes.push({ atMs: nowMs(), text: Buffer.from(base64, 'base64').toString('latin1') });
      onWritten.emit(session);
      return true;
    },
    read(session) {
      usb.readCount++;
      return Buffer.concat(sessions.get(session)?.unread.splice(0) ?? []).toString('base64');
    },
    close: async (session) => void sessions.delete(session),
  };

  return { usb, module };
}
