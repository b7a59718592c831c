import { describeClockContract } from '../../../test/contracts/clock';
import { describeNetworkInfoContract } from '../../../test/contracts/networkInfo';
import { describeRecordingsContract } from '../../../test/contracts/recordings';
import { describeSerialContract, pseudoTerminalRig } from '../../../test/contracts/serial';
import { describeStorageContract } from '../../../test/contracts/storage';
import { describeUdpContract, loopbackRig } from '../../../test/contracts/udp';
import { fakeInterfaces } from '../../../test/support/simulated/fakeInterfaces';
import { startInProcessHost } from '../../../test/support/real/inProcessHost';
import { RECORDINGS_PATH } from '../shared/hostProtocol';

const NAME = 'the page, through the host';

const openPage = async (serialPath?: string) => (await startInProcessHost(serialPath)).openPage();

describeClockContract(NAME, openPage);

describeNetworkInfoContract(NAME, async () => ({ ...fakeInterfaces(), ...(await openPage()) }));

describeRecordingsContract(NAME, async () => {
  const host = await startInProcessHost();
  async function read(name: string) {
    const response = await fetch(host.origin + RECORDINGS_PATH + name);
    return new Uint8Array(await response.arrayBuffer());
  }
  return { files: host.openPage().files, read };
});

describeSerialContract(NAME, () =>
  pseudoTerminalRig(async (path) => (await openPage(path)).serial),
);

describeStorageContract(NAME, async () => {
  const host = await startInProcessHost();
  return () => host.openPage().storage;
});

describeUdpContract(NAME, async () => loopbackRig((await openPage()).udp));
