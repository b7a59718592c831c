import { setTimeout as sleep } from 'node:timers/promises';
import { createClient, type Client } from '../../client/createClient';
import { linkByPipe } from '../../client/linkByPipe';
import type { Page } from '../../host/startHost';
import { messageOf } from '../../support/result';
import type { Pipe } from '../../support/rpc';
import type { Address } from '../remote/address';
import { searchNearby } from '../remote/search';
import { greet, type Line } from './dial';
import { dialPinned, type Pass } from './pair';

/** Short, since a lost first packet is not sent again for a second. */
const PATIENCE_MS = 1500;
const RETRY_MS = 300;

/** Joins this computer's pages to a robot's engine, each by a link of its own. */
export type Relay = ReturnType<typeof createRelay>;

export function createRelay(firstAddress: Address, { fingerprint, key }: Pass) {
  let address = firstAddress;
  let ownClient: Promise<Client> | null = null;

  async function dialAt(candidate: Address): Promise<Line> {
    const line = await dialPinned(candidate, fingerprint, PATIENCE_MS);
    address = candidate;
    return line;
  }

  /** A robot that rejoins its network may get another address. Its certificate tells which it is. */
  async function lookElsewhere(error: unknown): Promise<Line> {
    const nearby = address.host.startsWith('127.') ? [] : await searchNearby();
    return Promise.any(nearby.filter(({ shares }) => shares).map(dialAt)).catch(() =>
      Promise.reject(error),
    );
  }

  const open = async (isScreen: boolean, use: (robot: Pipe) => void): Promise<unknown> =>
    greet(await dialAt(address).catch(lookElsewhere), { key, isScreen }, use);

  return {
    servePage(page: Page): void {
      open(true, (robot) => {
        robot.onMessage(page.send);
        page.onMessage(robot.send);
        robot.onClosed(() => page.cutOff(''));
        page.onClosed(robot.close);
      }).catch(async (error: unknown) => {
        await sleep(RETRY_MS);
        page.cutOff(messageOf(error));
      });
    },

    /** For this process itself. It connects when it is first wanted, and again after each loss. */
    client: (): Promise<Client> =>
      (ownClient ??= new Promise((resolve, reject) => {
        open(false, (robot) => {
          robot.onClosed(() => (ownClient = null));
          resolve(createClient((deliver) => linkByPipe(robot, deliver)));
        }).catch((error: unknown) => {
          ownClient = null;
          reject(error);
        });
      })),
  };
}
