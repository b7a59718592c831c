import { MAX_OSC_BYTES, type Udp, type UdpSocket } from '../../src/ports/udp';
import { createUdpPeer, freeUdpPort, APP_HOST } from '../support/real/udpPeer';
import { waitFor } from '../support/waitFor';

export interface UdpRig {
  udp: Udp;
  /** A free port. */
  port: number;
  /** Another machine, which sends to `port`. */
  peer: {
    host: string;
    port: number;
    received: string[];
    send(bytes: Uint8Array): unknown;
  };
  /** Has another program take `port`. */
  occupyPort(): unknown;
}

/** The rig for an implementation that has real sockets on loopback. */
export async function loopbackRig(udp: Udp): Promise<UdpRig> {
  const port = await freeUdpPort();
  const occupyPort = () => createUdpPeer(port, { host: APP_HOST, port });
  return { udp, port, peer: await createUdpPeer(port), occupyPort };
}

export function describeUdpContract(name: string, setUp: () => UdpRig | Promise<UdpRig>) {
  describe(`Udp contract: ${name}`, () => {
    let rig: UdpRig;
    let socket: UdpSocket | undefined;
    const listener = {
      onDatagram: jest.fn(),
      onDropped: jest.fn(),
      onSendFailed: jest.fn(),
      onLost: jest.fn(),
    };
    const heard = () =>
      listener.onDatagram.mock.calls.map(([one]) => ({ ...one, bytes: [...one.bytes] }));

    async function bind() {
      const outcome = await rig.udp.bind(rig.port, listener);
      if ('fault' in outcome) throw new Error(outcome.fault.message);
      return (socket = outcome.socket);
    }

    beforeEach(async () => {
      Object.values(listener).forEach((mock) => mock.mockClear());
      socket = undefined;
      rig = await setUp();
    });

    afterEach(() => socket?.close());

    it('delivers datagrams in order, byte for byte, with their sender', async () => {
      await bind();
      const sent = [[35, 49, 71], [], [0, 255, 128, 10]];
      for (const bytes of sent) await rig.peer.send(new Uint8Array(bytes));
      const { host, port } = rig.peer;
      await waitFor(() =>
        expect(heard()).toEqual(sent.map((bytes) => ({ host, port, bytes, isStale: false }))),
      );
    });

    it('lets an oversized datagram be seen as such', async () => {
      await bind();
      await rig.peer.send(new Uint8Array(9000));
      await waitFor(() => expect(heard()[0].bytes.length).toBeGreaterThan(MAX_OSC_BYTES));
    });

    it('sends', async () => {
      const { host, port } = rig.peer;
      (await bind()).send({ host, port }, new Uint8Array(Buffer.from('OK é')));
      await waitFor(() => expect(rig.peer.received).toEqual(['OK é']));
    });

    it('names a port that is in use', async () => {
      await rig.occupyPort();
      expect(await rig.udp.bind(rig.port, listener)).toEqual({
        fault: { code: 'EADDRINUSE', message: expect.any(String) },
      });
    });

    it('frees the port on close, and reports no loss', async () => {
      for (let round = 0; round < 3; round++) await (await bind()).close();
      await bind();
      await rig.peer.send(new Uint8Array([1]));
      await waitFor(() => expect(heard()).toHaveLength(1));
      expect(listener.onLost).not.toHaveBeenCalled();
    });
  });
}
