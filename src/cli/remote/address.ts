import { Option } from 'commander';
import * as v from 'valibot';
import { RemoteConfigSchema, UdpPortSchema } from '../../model/preferences';
import { numberParserFor } from '../arguments';

export interface Address {
  /** A name or an IPv4 address. */
  host: string;
  port: number;
}

export const HOST_HELP = 'name or address of the device, or address:port as Remote shows it';

const parsePort = numberParserFor(UdpPortSchema);

export const portOption = (): Option =>
  new Option('--port <n>', 'UDP port of the device')
    .argParser(parsePort)
    .default(v.getDefault(RemoteConfigSchema.entries.port));

export function addressOf(text: string, usualPort: number): Address {
  const [, host, port] = /^([\w.-]+)(?::(\w+))?$/.exec(text) ?? [];
  if (!host) throw new Error(`"${text}" is not a host name or an IPv4 address.`);
  return { host, port: port === undefined ? usualPort : parsePort(port) };
}
