import { readFileSync } from 'node:fs';
import { describeClockContract } from '../../../test/contracts/clock';
import { describeNetworkInfoContract } from '../../../test/contracts/networkInfo';
import { describeRecordingsContract } from '../../../test/contracts/recordings';
import { describeSerialContract, pseudoTerminalRig } from '../../../test/contracts/serial';
import { describeStorageContract } from '../../../test/contracts/storage';
import { describeUdpContract, loopbackRig } from '../../../test/contracts/udp';
import { createFakeClock } from '../../../test/support/simulated/fakeClock';
import { fakeInterfaces } from '../../../test/support/simulated/fakeInterfaces';
import { temporaryFolder } from '../../../test/support/real/temporaryFolder';
import { APP_HOST } from '../../../test/support/real/udpPeer';
import { createNodeClock } from './clock';
import { createNodeNetworkInfo } from './networkInfo';
import { createRecordings } from './recordings';
import { createNodeSerial } from './serial/createNodeSerial';
import { createNodeStorage } from './storage';
import { createNodeUdp } from './udp';

describeClockContract('Node', () => ({ clock: createNodeClock() }));

describeClockContract('the fake that other tests rely on', () => {
  const clock = createFakeClock();
  return { clock, advance: clock.advance };
});

describeNetworkInfoContract('Node', () => ({
  ...fakeInterfaces(),
  networkInfo: createNodeNetworkInfo(),
}));

describeRecordingsContract('Node', () => {
  const folder = temporaryFolder();
  return {
    files: createRecordings(folder),
    read: (name) => readFileSync(`${folder}/recordings/${name}`),
  };
});

describeSerialContract('Node', () => pseudoTerminalRig(createNodeSerial));

describeStorageContract('Node', () => {
  const folder = temporaryFolder();
  return () => createNodeStorage(folder);
});

describeUdpContract('Node', () => loopbackRig(createNodeUdp(APP_HOST)));
