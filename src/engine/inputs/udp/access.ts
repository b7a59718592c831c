import { atom } from 'jotai/vanilla';
import { HostSchema, senderRuleOf, type SenderRule } from '../../../model/remoteConfig';
import type { Undo } from '../../../support/cancel';
import { check } from '../../../support/check';
import { ok, refuse, type Result } from '../../../support/result';
import type { Context } from '../../context';
import { isInRange, isLocalSender, isOwnAddress } from './addresses';
import type { Server } from './server';

/** Addresses can be forged, so the list has an end. Any other can still be typed. */
const MAX_LISTED = 32;

export interface ListedSender {
  /** An `allowed` one comes from the command line, and may be a subnet. */
  address: string;
  standing: 'allowed' | 'approved' | 'first' | 'refused';
}

export interface AccessState {
  rule: SenderRule;
  /** The next new address to command will be let in. */
  awaitsFirst: boolean;
  /** One that is approved keeps its place, so that no other's Approve comes under the finger. */
  senders: ListedSender[];
}

/** Which of the senders that are heard may command. */
export type Access = ReturnType<typeof createAccess>;

export function createAccess(
  { atoms, library, motion }: Context,
  server: Server,
  allowed: readonly string[],
) {
  const config = library.remote;
  const rule = (): SenderRule => senderRuleOf(config.get());
  const isApproved = (host: string): boolean => config.get().approvedHosts.includes(host);
  // These last until the server is switched off.
  let firstHost: string | null = null;
  const inOrderMet = new Set<string>();
  const refused = new Set<string>();
  /** Or a stream that was just removed would be back at once, as the first sender. */
  const removed = new Set<string>();
  const stateAtom = atom(describe());

  const isTrusted = (host: string): boolean =>
    isApproved(host) ||
    isOwnAddress(host, server.address()) ||
    allowed.some((range) => isInRange(host, range));

  const passesAsFirst = (host: string): boolean =>
    rule() === 'first' && (firstHost ?? host) === host && !removed.has(host);

  const mayCommand = (host: string): boolean =>
    config.get().enabled && (passesAsFirst(host) || rule() === 'anyone' || isTrusted(host));

  function standingOf(address: string): ListedSender['standing'] | null {
    if (allowed.includes(address)) return 'allowed';
    if (isApproved(address)) return 'approved';
    if (address === firstHost && passesAsFirst(address)) return 'first';
    return refused.has(address) && !mayCommand(address) ? 'refused' : null;
  }

  function describe(): AccessState {
    const notMet = config.get().approvedHosts.filter((host) => !inOrderMet.has(host));
    const senders = [...new Set([...allowed, ...notMet, ...inOrderMet])].flatMap((address) => {
      const standing = standingOf(address);
      return standing ? [{ address, standing }] : [];
    });
    return { rule: rule(), awaitsFirst: rule() === 'first' && firstHost === null, senders };
  }

  function list(host: string): void {
    inOrderMet.add(host);
    atoms.set(stateAtom, describe());
  }

  function setStanding(
    host: string,
    wanted: { approved: boolean; removed: boolean },
  ): Result<Undo> {
    const before = { approved: isApproved(host), removed: removed.has(host) };
    const others = config.get().approvedHosts.filter((other) => other !== host);
    if (wanted.removed) removed.add(host);
    else removed.delete(host);
    refused.delete(host);
    const stored = config.update({ approvedHosts: wanted.approved ? [...others, host] : others });
    return stored.ok ? ok(() => void setStanding(host, before)) : stored;
  }

  atoms.sub(config.atom, () => {
    if (!config.get().enabled) {
      firstHost = null;
      for (const hosts of [inOrderMet, refused, removed]) hosts.clear();
    }
    motion.release(({ peer }) => peer !== undefined && !mayCommand(peer.host));
    atoms.set(stateAtom, describe());
  });

  return {
    stateAtom,
    mayCommand,
    mayPingOrStop: (host: string): boolean => rule() !== 'approved' || mayCommand(host),

    noteCommand(host: string): void {
      if (firstHost === null && !isTrusted(host)) list((firstHost = host));
    },

    noteRefused(host: string): void {
      if (refused.has(host) || refused.size >= MAX_LISTED) return;
      refused.add(host);
      list(host);
    },

    approve(typed: string): Result<Undo> {
      // It may have been copied with its port.
      const host = check(HostSchema, typed.trim().replace(/:\d+$/, ''));
      if (!host.ok) return host;
      return isLocalSender(host.value, server.address())
        ? setStanding(host.value, { approved: true, removed: false })
        : refuse(`${host.value} is not on a local network, so it would not be heard`);
    },

    /** Takes it off the list, with whatever right it had. */
    remove: (host: string): Result<Undo> => setStanding(host, { approved: false, removed: true }),
  };
}
