import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { messageOf } from '../../../support/result';
import { faultOf, type Udp, type UdpListener, type UdpSocket } from '../../../ports/udp';
import NativeUdp from '../specs/NativeUdp';
import type { RouteWatch } from './watchRoute';

let lastSocket = 0;

async function openSocket(
  port: number,
  listener: UdpListener,
  route: RouteWatch,
): Promise<UdpSocket> {
  let socket = 0;
  let replyNetwork: string | null = null;
  let isClosed = false;
  /** Binding, rebinding and closing take turns. */
  let lastStep = Promise.resolve();

  function receive(): void {
    const { datagrams, dropped } = NativeUdp.receive(socket);
    if (dropped > 0) listener.onDropped(dropped);
    for (const { base64, ...facts } of datagrams) {
      if (!isClosed) listener.onDatagram({ ...facts, bytes: fromBase64(base64) });
    }
  }

  function lose(message: string): void {
    if (isClosed) return;
    void close();
    listener.onLost(faultOf(message));
  }

  /** A socket tied to a network is dead once that network is lost, even if the same Wi-Fi returns. */
  async function bindToRoute(): Promise<void> {
    const wanted = (await route.read()).replyNetwork;
    if (isClosed || (socket !== 0 && wanted === replyNetwork)) return;
    if (socket !== 0) await NativeUdp.close(socket);
    socket = ++lastSocket;
    replyNetwork = wanted;
    await NativeUdp.bind(socket, port, wanted);
  }

  const subscriptions = [
    NativeUdp.onReadable((readable) => {
      if (readable === socket) receive();
    }),
    NativeUdp.onSendFailed((failure) => {
      if (failure.socket === socket) listener.onSendFailed(failure.message);
    }),
    NativeUdp.onLost((failure) => {
      if (failure.socket === socket) lose(failure.message);
    }),
  ];
  const stopFollowingRoute = route.onChange(() => {
    lastStep = lastStep.then(bindToRoute).catch((error) => lose(messageOf(error)));
  });

  function close(): Promise<void> {
    if (isClosed) return lastStep;
    isClosed = true;
    stopFollowingRoute();
    subscriptions.forEach((subscription) => subscription.remove());
    return (lastStep = lastStep.then(() => NativeUdp.close(socket)));
  }

  const firstBind = bindToRoute();
  lastStep = firstBind.catch(() => void close());
  await firstBind;

  return {
    boundHost: '0.0.0.0',
    send(peer, bytes) {
      if (isClosed || NativeUdp.send(socket, peer.host, peer.port, toBase64(bytes))) return;
      listener.onSendFailed('the network is busy or changing');
    },
    close,
  };
}

export function createAndroidUdp(route: RouteWatch): Udp {
  return {
    bind: (port, listener) =>
      openSocket(port, listener, route).then(
        (socket) => ({ socket }),
        (error) => ({ fault: faultOf(messageOf(error)) }),
      ),
  };
}
