import { Option } from 'commander';
import { lookup } from 'node:dns/promises';
import { isIPv4 } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import * as v from 'valibot';
import { RemoteConfigSchema, UdpPortSchema } from '../../model/remoteConfig';
import { numberParserFor } from '../arguments';
import { printable } from './refusals';
import { searchNearby, type Nearby } from './search';

const USUAL_PORT: number = v.getDefault(RemoteConfigSchema.entries.port);
const NAME_SERVICE_MS = 300;

export interface Address {
  /** A name or an IPv4 address. */
  host: string;
  port: number;
}

export const HOST_HELP = "the robot's name, or its device's name, address or address:port";

const parsePort = numberParserFor(UdpPortSchema);

export const portOption = (): Option =>
  new Option('--port <n>', 'UDP port of the device').argParser(parsePort).default(USUAL_PORT);

async function findRobot(name: string, port: number | undefined): Promise<Address> {
  const nearby = await searchNearby();
  const isMeant = (one: Nearby): boolean =>
    one.robot.localeCompare(name, undefined, { sensitivity: 'accent' }) === 0 &&
    one.port === (port ?? one.port);
  const [only, ...twins] = nearby.filter(isMeant);
  if (only && twins.length === 0) return { host: only.host, port: only.port };
  const problem = only
    ? `Several robots are named "${name}", so give an address.`
    : `"${name}" is not a host name, an IPv4 address or a robot nearby.`;
  const list = nearby.map((one) => `${printable(one.robot)} at ${one.host}:${one.port}`).join(', ');
  throw new Error(list ? `${problem} Nearby: ${list}.` : problem);
}

/** A computer's name comes before a robot's, unless the name service is slow to know it. */
export async function locate(text: string, usualPort = USUAL_PORT): Promise<Address> {
  if (text.startsWith('#'))
    throw new Error(`"${text}" is not a host name. The host comes before the lines.`);
  const [, name = text, portText] = /^(.+):(\d+)$/.exec(text) ?? [];
  const port = portText === undefined ? undefined : parsePort(portText);
  const named = { host: name, port: port ?? usualPort };
  if (isIPv4(name) || name === 'localhost') return named;

  const isKnown = lookup(name, { family: 4 }).then(
    () => true,
    () => false,
  );
  if (await Promise.race([isKnown, sleep(NAME_SERVICE_MS, false, { ref: false })])) return named;
  return findRobot(name, port).catch(async (error: unknown) =>
    (await isKnown) ? named : Promise.reject(error),
  );
}
