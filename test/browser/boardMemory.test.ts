import { launchRobot } from '../support/browser/launchRobot';
import { step } from '../support/simulated/simulatedApp';

test('a sequence is stored in the board, after a warning of what that erases', async () => {
  const app = await launchRobot({
    serial: 'virtual',
    args: ['--board', 'zhongling'],
    sequences: { Wave: [1000, 1400, 2000].map((pulseUs) => step({ 1: pulseUs }, 200)) },
  });
  await app.openSequence('Wave');
  await app.press('More', /^Store in the board/);
  await app.see('Poses 0 to 15 in the board will be erased');
  await app.type('First pose', 5);
  await app.see('so start at 0, 16, 32');
  await app.type('First pose', 32);
  await app.see('Poses 32 to 47');
  await app.role('radio', 'Play it once').click();
  await app.see('as soon as it has power');
  await app.expectAccessible();
  await app.press('Overwrite and store');
  await app.see('Stored 3 steps. Each one read back');
  await app.see('$DGT:32-34,1!');
});
