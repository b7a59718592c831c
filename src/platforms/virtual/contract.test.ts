import { describeSerialContract, MOVE } from '../../../test/contracts/serial';
import { createFakeClock } from '../../../test/support/simulated/fakeClock';
import { NO_DEVICES } from '../../../test/support/simulated/virtualBench';
import { withVirtualBoard } from './index';

describeSerialContract('the virtual board', () => {
  const clock = createFakeClock();
  const { serial, virtualBoard } = withVirtualBoard(NO_DEVICES, clock, { pluggedIn: true });
  return {
    serial,
    tick: () => clock.advance(1),
    unplug: () => virtualBoard.setPluggedIn(false),
    replug: () => virtualBoard.setPluggedIn(true),
    expectMoveArrived: () => expect(virtualBoard.horns()[0]).toEqual({ channel: 1, pulseUs: 1200 }),
    provoke: (link) => link.write(Buffer.from(MOVE)).then(() => 'OK\r\n'),
  };
});
