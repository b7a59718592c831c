import { useMemo, useRef, useState } from 'react';
import type { GroupDraft } from '../../../model/group';
import type { Target } from '../../../model/pose';
import { ok, refuse, type Result } from '../../../support/result';

export interface Member extends Target {
  /** Why the text in its field is not a pulse. */
  fieldFault?: string;
}

interface Draft extends GroupDraft {
  members: Member[];
}

/** The same object for the editor's whole life, so that rows can skip rendering. */
export interface DraftActions {
  change(patch: Partial<Omit<Draft, 'members'>>): void;
  add(target: Target): void;
  changeMember(channel: number, patch: Partial<Member>): void;
  remove(channel: number): void;
  /** Includes a number committed by the very press that is being handled. */
  read(): Result<GroupDraft>;
}

interface DraftState {
  draft: Draft;
  actions: DraftActions;
  edited: boolean;
}

export function useDraft(first: GroupDraft): DraftState {
  const [original] = useState(first);
  const [draft, setDraft] = useState<Draft>(original);
  const latest = useRef(draft);

  const actions = useMemo((): DraftActions => {
    const change = (patch: Partial<Draft>): void =>
      setDraft((latest.current = { ...latest.current, ...patch }));
    const changeMembers = (next: (members: Member[]) => Member[]): void =>
      change({ members: next(latest.current.members) });
    return {
      change,
      add: (target) =>
        changeMembers((all) => [...all, target].sort((a, b) => a.channel - b.channel)),
      changeMember: (channel, patch) =>
        changeMembers((all) =>
          all.map((one) => (one.channel === channel ? { ...one, ...patch } : one)),
        ),
      remove: (channel) => changeMembers((all) => all.filter((one) => one.channel !== channel)),
      read() {
        const unread = latest.current.members.find(({ fieldFault }) => fieldFault);
        return unread
          ? refuse(`Channel ${unread.channel}: ${unread.fieldFault}`)
          : ok(latest.current);
      },
    };
  }, []);

  return { draft, actions, edited: JSON.stringify(draft) !== JSON.stringify(original) };
}
