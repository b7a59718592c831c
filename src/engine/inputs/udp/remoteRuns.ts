import { DONE, refuse, type Result } from '../../../support/result';
import type { Context } from '../../context';
import type { RunEnd } from '../../player/runs';
import { createOutbox } from './answers/outbox';
import type { RemoteParts } from './createRemote';
import { fitting, quotedForRequest, spellName } from './read/findNamed';
import type { Named } from './request';
import type { Features } from './requests';
import type { Sender } from './senders';

const KEPT_RUNS = 4;
const CAUSES = {
  done: 'done',
  ended: 'cancelled',
  released: 'cancelled',
  taken: 'interrupted',
  halted: 'stopped',
};

type Start = (options: { starter: Sender; onEnded(end: RunEnd): void }) => Result;

function note({ started }: Sender, name: string, standing: string): void {
  started.delete(name);
  started.set(name, standing);
  if (started.size > KEPT_RUNS) started.delete(started.keys().next().value as string);
}

/** Starts, changes and ends runs for senders, and tells each how its own have ended. */
export function createRemoteRuns(
  context: Context,
  { server, access }: RemoteParts,
  { player, shows, drive }: Features,
) {
  const { atoms, library, connection } = context;
  // Apart from other answers, so that no poll crowds out what a script is waiting for.
  const outbox = createOutbox(context, server);

  function causeOf(end: RunEnd): string {
    if (typeof end === 'object') return `failed: ${end.reason}`;
    return end === 'halted' && !connection.isConnected() ? 'disconnected' : CAUSES[end];
  }

  function tell(starter: Sender, name: string, end: RunEnd): void {
    const { peer } = starter;
    note(starter, name, causeOf(end));
    if (!access.mayCommand(peer.host) || !outbox.hasRoom()) return;
    const spelt = spellName(name);
    outbox.send(peer, end === 'done' ? `DONE ${spelt}` : `ENDED ${spelt} ${causeOf(end)}`);
  }

  const playing = (): Named[] =>
    Object.keys(atoms.get(player.statesAtom)).flatMap((id) => library.sequences.find(id) ?? []);
  const showing = (): Named[] =>
    library.shows.all().filter(({ id }) => id === atoms.get(shows.stateAtom)?.id);

  return {
    start(starter: Sender, { name }: Named, start: Start): Result {
      // A run that fails as it starts gets an ERR, and nothing more.
      let isStarted = false;
      const started = start({ starter, onEnded: (end) => isStarted && tell(starter, name, end) });
      isStarted = started.ok;
      if (isStarted) note(starter, name, 'running');
      return started;
    },

    setSpeed(speed: number, only: Named | null): Result {
      const chosen = playing().filter(({ id }) => id === (only?.id ?? id));
      for (const { id } of chosen) player.setOptions(id, { speed });
      if (chosen.length > 0) return DONE;
      return refuse(
        only ? `${quotedForRequest(only.name)} is not playing` : 'no sequence is playing',
      );
    },

    /** What is not running has ended already, so a repeat of this is no fault. */
    end(name: string | null): Result {
      const chosen = (runs: Named[]): Named[] => (name === null ? runs : fitting(runs, name));
      if (chosen(showing()).length > 0) shows.end();
      for (const { id } of chosen(playing())) player.end(id);
      return DONE;
    },

    describe(): object[] {
      const states = atoms.get(player.statesAtom);
      const gait = drive.gait();
      return [
        ...showing().map(({ name }) => ({ kind: 'show', name })),
        ...playing().map(({ id, name }) => {
          const { status, speed, pass } = states[id]!;
          return { kind: 'sequence', name, speed, pass, paused: status === 'paused' };
        }),
        ...(gait ? [{ kind: 'gait', name: gait.name }] : []),
      ];
    },
  };
}
