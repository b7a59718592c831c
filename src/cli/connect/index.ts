import type { Client } from '../../client/createClient';
import type { BlenderLink } from '../../engine/inputs/blender';
import { attempt, valueOf, type Result } from '../../support/result';
import type { AppOptions } from '../app';
import { listenForBlender } from '../blenderLive';
import { onShutdown } from '../onShutdown';
import { announce, servePage } from '../page';
import { locate } from '../remote/address';
import { pairWith } from './pair';
import { createRelay, type Relay } from './relay';

/** Live mode ends with the link that it began on, since a new link would not know of a Stop. */
function blenderThrough(relay: Relay): BlenderLink {
  let linking: Promise<Result<Client>> | undefined;
  return {
    async move(positions) {
      const client = await (linking ??= attempt(relay.client()));
      return client.ok ? client.value.api.blender.move(positions) : client;
    },
    async end() {
      const ended = linking;
      linking = undefined;
      const client = await ended;
      if (client?.ok) await client.value.api.blender.end();
    },
  };
}

/** `app --connect`: the usual page, with the engine on another device. */
export async function runConnected(robot: string, options: AppOptions): Promise<void> {
  const address = await locate(robot, options.port);
  const relay = createRelay(address, await pairWith(address, options.data, options.code));
  const readRecording = async (name: string, offset: number): Promise<Uint8Array> =>
    valueOf(await (await relay.client()).api.recorder.read(name, offset));

  const host = await servePage(options, readRecording, relay.servePage);
  const closeBlender = await listenForBlender(options, blenderThrough(relay));
  onShutdown(async () => {
    closeBlender();
    host.close();
  });
  await announce(host, options);
}
