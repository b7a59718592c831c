import { showOf } from '../../../src/model/sequences/show';
import type { Datagram } from '../../../src/ports/udp';
import { joint, startDriving } from './driving';
import { step } from './simulatedApp';

/** The simulated app, with one of each thing that a request can name. */
export async function startNamedRobot(options?: Parameters<typeof startDriving>[0]) {
  const app = await startDriving(options);
  const { library } = app.engine;
  app.setUp(1, { name: 'Elbow', minUs: 1000, maxUs: 2200 });
  app.setUp(2, { name: 'Left eye', reversed: true, trimUs: 20, minUs: 1000, maxUs: 2000 });
  app.setUp(6, { name: 'Wheel', continuous: true, minUs: 1000, maxUs: 2000, homeUs: 1480 });
  app.addMix('Look', { 3: 1000, 4: 2000 }, { 3: 2000, 4: 1000 });
  library.poses.put({ id: 'rest', name: 'Rest', values: { 1: 1200 }, createdAt: 1 });
  const waveId = app.addSequence('Big wave', [step({ 1: 2000 }, 500), step({ 1: 1100 }, 500)]);
  const acts = [{ sequenceId: waveId, pauseMs: 1000 }];
  library.shows.put(showOf({ id: 'night', name: 'Night', createdAt: 1, acts }));
  app.bind('left-x', joint(5));
  app.bind('left-y', joint(6));

  /** Sends a datagram, and gives the answers that came at once. */
  function ask(datagram: string | Uint8Array, from?: Omit<Datagram, 'bytes'>) {
    app.network.send(datagram, from);
    return app.network.takeAnswers();
  }

  return {
    ...app,
    waveId,
    ask,
    status: () => JSON.parse(ask('STATUS').at(-1).slice('STATUS '.length)),
    /** Gives the answers, and then the lines that were written. */
    async outcome(datagram: string | Uint8Array, thenMs = 300) {
      app.network.send(datagram);
      await app.clock.advance(thenMs);
      return [...app.network.takeAnswers(), ...app.line.take()];
    },
  };
}
