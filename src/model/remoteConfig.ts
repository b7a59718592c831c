import * as v from 'valibot';
import { wholeNumber } from '../support/check';

const UDP_PORT_RANGE = { min: 1024, max: 65535 };
export const UdpPortSchema = wholeNumber('port', UDP_PORT_RANGE);
export const THIS_DEVICE = '127.0.0.1';
export const HostSchema = v.pipe(v.string(), v.ipv4('that is not an IPv4 address'));

export const RemoteConfigSchema = v.object({
  enabled: v.optional(v.boolean(), false),
  /** Paired computers may connect, to the TCP port of the same number. */
  shares: v.optional(v.boolean(), false),
  port: v.optional(UdpPortSchema, 6000),
  forwardReplies: v.optional(v.boolean(), true),
  lastPeer: v.optional(v.nullable(v.object({ host: v.string(), port: v.number() })), null),
  /** Set by Stop on the phone, cleared by Resume. */
  paused: v.optional(v.boolean(), false),
  /** With neither of these, the first sender may command too. `approvedOnly` wins over the other. */
  approvedOnly: v.optional(v.boolean(), false),
  anyoneNearby: v.optional(v.boolean(), false),
  approvedHosts: v.optional(v.array(HostSchema), () => []),
});
export type RemoteConfig = v.InferOutput<typeof RemoteConfigSchema>;

/** Who may command, besides this device and approved addresses. */
export type SenderRule = 'first' | 'approved' | 'anyone';
type RuleFields = Pick<RemoteConfig, 'approvedOnly' | 'anyoneNearby'>;

export const senderRuleOf = ({ approvedOnly, anyoneNearby }: RuleFields): SenderRule =>
  approvedOnly ? 'approved' : anyoneNearby ? 'anyone' : 'first';

export const fieldsOfRule = (rule: SenderRule): RuleFields => ({
  approvedOnly: rule === 'approved',
  anyoneNearby: rule === 'anyone',
});
