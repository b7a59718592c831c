import { createAndroidPorts } from '../../../src/platforms/android';
import { createAndroidStorage } from '../../../src/platforms/android/storage';
import { describeClockContract } from '../../contracts/clock';
import { describeNetworkInfoContract } from '../../contracts/networkInfo';
import { describeRecordingsContract } from '../../contracts/recordings';
import { describeSerialContract, MOVE } from '../../contracts/serial';
import { describeSoundContract } from '../../contracts/sound';
import { describeStorageContract } from '../../contracts/storage';
import { describeUdpContract } from '../../contracts/udp';
import { createPhone } from '../phone';
import { wifi } from '../phone/network';

const setUp = () => ({ phone: createPhone(), ports: createAndroidPorts() });

describeClockContract('Android', () => {
  const { phone, ports } = setUp();
  return { clock: ports.clock, advance: phone.advance };
});

describeNetworkInfoContract('Android', () => {
  const { phone, ports } = setUp();
  const moveTo = (host) => phone.network.change(wifi(host));
  return { networkInfo: ports.networkInfo, host: '192.168.1.20', moveTo };
});

describeRecordingsContract('Android', () => {
  const { phone, ports } = setUp();
  const read = (name) => phone.files.stored.get(`file:///recordings/${name}`);
  return { files: ports.recordings, read };
});

describeSerialContract('Android', () => {
  const { phone, ports } = setUp();
  phone.usb.attach();
  return {
    serial: ports.serial,
    unplug: () => phone.usb.detach(),
    replug: () => phone.usb.attach(),
    expectMoveArrived: () => expect(phone.usb.written).toBe(MOVE),
    provoke() {
      const reply = `é ${phone.nowMs()}\r\n\0`;
      phone.usb.say(reply);
      return reply;
    },
    tick: () => phone.advance(250),
  };
});

describeSoundContract('Android', () => {
  const { phone, ports } = setUp();
  return { sound: ports.sound, clock: ports.clock, tick: () => phone.advance(50) };
});

describeStorageContract('Android', () => {
  createPhone();
  return createAndroidStorage;
});

describeUdpContract('Android', () => {
  const { phone, ports } = setUp();
  const { peer, portsInUse } = phone.network;
  return { udp: ports.udp, port: 6000, peer, occupyPort: () => portsInUse.add(6000) };
});
