import {
  AXIS_IDS,
  BUTTON_IDS,
  controlName,
  PADS,
  type ControlId,
} from '../../../../model/drive/controls';
import type { WiredJoint } from '../../../../model/joints/wiring';
import { outside } from '../../../../support/range';
import { ok, refuse, type Result } from '../../../../support/result';
import type { Context } from '../../../context';
import { findNamed, fitting, quotedForRequest } from './findNamed';

const MOST_REMEMBERED = 1024;
const CHANNEL = /^(#?)(\d+)$/;

const CONTROLS: { name: string; ids: readonly ControlId[] }[] = [
  ...[...AXIS_IDS, ...BUTTON_IDS].map((id) => ({ name: id, ids: [id] })),
  ...Object.entries(PADS).flatMap(([name, ids]) => [
    { name, ids },
    ...ids.map((id) => ({ name: controlName(id), ids: [id] })),
  ]),
];

export type Names = ReturnType<typeof createNames>;

/** Looks up the open robot's things by what a request calls them. */
export function createNames({ atoms, library, joints }: Context) {
  const { mixes, poses, sequences, shows } = library;
  const namingAtoms = [joints.wiringAtom, mixes.atom, poses.atom, sequences.atom, shows.atom];

  /** A script names the same few things again and again. */
  function remembering<Item>(find: (typed: string) => Result<Item>): typeof find {
    const known = new Map<string, Result<Item>>();
    for (const one of namingAtoms) atoms.sub(one, () => known.clear());
    return (typed) => {
      const remembered = known.get(typed);
      if (remembered) return remembered;
      if (known.size >= MOST_REMEMBERED) known.clear();
      return known.set(typed, find(typed)).get(typed)!;
    };
  }

  function findJointOr<Other extends { name: string }>(
    noun: string,
    others: readonly Other[],
    typed: string,
  ): Result<WiredJoint | Other> {
    const { channels, profile } = joints.wiring();
    const items = [
      ...[...channels.values()].map((item) => ({ name: item.joint.name, item })),
      ...others.map((item) => ({ name: item.name, item })),
    ].filter(({ name }) => name.trim() !== '');
    const [, hash, digits] = CHANNEL.exec(typed) ?? [];
    const numbered = channels.get(Number(digits));
    if (digits && (hash || fitting(items, typed).length === 0))
      return numbered ? ok(numbered) : refuse(outside('channel', Number(digits), profile.channels));
    const found = findNamed(noun, items, typed);
    if (!found.ok) return found;
    return numbered && numbered !== found.value.item
      ? refuse(`${quotedForRequest(typed)} is both a name and a channel: put # before a channel`)
      : ok(found.value.item);
  }

  return {
    /** A channel's number serves as its joint's name. */
    joint: remembering((typed) => findJointOr<never>('joint', [], typed)),
    jointOrMix: remembering((typed) =>
      findJointOr(mixes.all().length > 0 ? 'joint or mix' : 'joint', mixes.all(), typed),
    ),
    mix: remembering((typed) => findNamed('mix', mixes.all(), typed)),
    /** A pad is two controls. */
    control: remembering((typed) => findNamed('control', CONTROLS, typed)),
    pose: remembering((typed) => findNamed('pose', poses.all(), typed)),
    sequence: remembering((typed) => findNamed('sequence', sequences.all(), typed)),
    show: remembering((typed) => findNamed('show', shows.all(), typed)),
    /** The two may share a name. */
    sequenceOrShow: remembering((typed): Result<unknown> => {
      const all = [...sequences.all(), ...shows.all()];
      return fitting(all, typed).length > 0 ? ok(null) : findNamed('sequence or show', all, typed);
    }),
  };
}
