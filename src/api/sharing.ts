import * as v from 'valibot';
import type { Engine } from '../engine/createEngine';
import { formatCode } from '../model/sharing';
import { attempt, refuse } from '../support/result';
import type { Caller } from './caller';
import { command, topic } from './define';

/** No client sees a key. Only the host's own screens see the code, so a guest can invite nobody. */
export function sharingApi({ atoms, library, screens, sharing }: Engine, { guest }: Caller) {
  const { allAtom, codeAtom, revoke } = sharing.pairings;
  const isWatching = (id: string | undefined): boolean =>
    atoms.get(screens.viewersAtom).some((one) => one.guest?.id === id);

  return {
    state: topic({
      read() {
        const code = guest ? null : atoms.get(codeAtom);
        return {
          isGuest: guest !== undefined,
          isOn: library.remote.get().shares,
          fault: atoms.get(sharing.faultAtom),
          code: code && formatCode(code),
          /** For a guest: the robot has a screen of its own. */
          isHostWatching: guest !== undefined && isWatching(undefined),
          computers: atoms.get(allAtom).map(({ id, name, pairedAt }) => ({
            ...{ id, name, pairedAt },
            isConnected: isWatching(id),
            isThis: id === guest?.id,
          })),
        };
      },
      on: [library.remote.atom, sharing.faultAtom, codeAtom, allAtom, screens.viewersAtom],
    }),

    switchOn: command([v.boolean()], (shares) =>
      guest ? refuse('sharing is switched on the robot itself') : library.remote.update({ shares }),
    ),
    revoke: command([v.string()], (id) => attempt(revoke(id))),
  };
}
