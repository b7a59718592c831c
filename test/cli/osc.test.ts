import { execFile } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { launchNamedRobot } from '../support/real/launchNamedRobot';
import { describeWithProgram } from '../support/real/programs';
import { temporaryFolder } from '../support/real/temporaryFolder';
import { APP_HOST } from '../support/real/udpPeer';
import { waitFor } from '../support/waitFor';

describeWithProgram('oscsend', 'OSC from liblo', () => {
  test('every kind of number, a bundle, and each kind of address reach the board', async () => {
    const { udpPort, board } = await launchNamedRobot();
    const run = (program: string, ...args: string[]) =>
      promisify(execFile)(program, [APP_HOST, String(udpPort), ...args]);
    const expectLine = (line: string) => waitFor(() => expect(board.lines()).toContain(line));

    // Messages with one time are sent as one bundle.
    const file = join(temporaryFolder(), 'bundle.txt');
    writeFileSync(file, '00000001.00000000 /joint/7 f 0.25\n00000001.00000000 /joint/8 i 1\n');
    await run('oscsendfile', file);
    await expectLine('#7P1000#8P2500T100');

    for (const [message, line] of [
      ['/joint/Elbow f 0.75', '#1P1900T100'],
      ['/joint/left_eye d 0.25', '#2P1770T100'],
      ['/joint/9 i 1', '#9P2500T100'],
      ['/joint/10 h 1', '#10P2500T100'],
      ['/joint/11 F', '#11P500T100'],
      ['/mix/Look f 1', '#3P2000#4P1000T100'],
      ['/control/left-y f 1', '#6P1480T100'],
      ['/pose/Rest T', '#1P1200T1000'],
      ['/play s big_wave', '#1P2000T500'],
      ['/stop', '#STOP'],
    ]) {
      expect(board.lines()).not.toContain(line);
      await run('oscsend', ...message.split(' '));
      await expectLine(line);
    }
  });
});
