import { useState } from 'react';
import { channelsOf } from '../../model/boards/board';
import type { Joint } from '../../model/joints/joint';
import { socketsOf } from '../../model/templates/robotFrom';
import type { Template } from '../../model/templates/template';
import { report } from '../../ui';
import { useApi, useWiring } from '../useApi';

/** The channel that is being asked about. */
interface Trial {
  channel: number;
  hasTwitched?: boolean;
  movedId?: number | null;
}

interface WiringSearch extends Trial {
  joints: Joint[];
  foundIds: number[];
  /** The joint that the user saw move. */
  moved?: Joint;
  twitch(): void;
  /** Names the joint that moved or, before a twitch, goes to that joint's channel. */
  pick(jointId: number | null): void;
  /** Is stored at once, and goes on to the next channel. */
  answer(way: Pick<Joint, 'reversed'>): void;
  step(by: 1 | -1): void;
}

export function useWiringSearch(template: Template): WiringSearch {
  const api = useApi();
  const { profile, jointOf } = useWiring();
  const [trial, setTrial] = useState<Trial>({ channel: socketsOf(profile)[0]! });
  /** By channel. */
  const [answeredIds, setAnsweredIds] = useState<Record<number, number>>({});
  const { channel, hasTwitched, movedId } = trial;
  const joints = template.joints.map((_, index) => jointOf(index + 1));
  const moved = joints.find(({ id }) => id === movedId);

  function step(by: number): void {
    const channels = channelsOf(profile);
    setTrial({ channel: channels.at((channels.indexOf(channel) + by) % channels.length)! });
  }

  return {
    ...trial,
    joints,
    moved,
    step,
    foundIds: joints.filter((joint) => answeredIds[joint.channel] === joint.id).map(({ id }) => id),
    async twitch() {
      if (!report(await api.templates.twitch(channel))) return;
      setTrial((now) => (now.channel === channel ? { ...now, hasTwitched: true } : now));
    },
    pick(jointId) {
      if (hasTwitched) setTrial({ ...trial, movedId: jointId });
      else if (jointId !== null) setTrial({ channel: jointOf(jointId).channel });
    },
    async answer({ reversed }) {
      if (!moved || !report(await api.joints.save([{ ...moved, channel, reversed }]))) return;
      setAnsweredIds({ ...answeredIds, [channel]: moved.id });
      step(1);
    },
  };
}
