import { hostname } from 'node:os';
import { waitFor } from '../support/browser/launchApp';
import { launchRobot } from '../support/browser/launchRobot';
import { locators } from '../support/browser/locators';
import { startCli } from '../support/real/runCli';
import { connectFlags, urlOf } from '../support/real/sharedRobot';

test('a computer is paired from Remote, stops the robot, outlasts an outage, and is revoked', async () => {
  const robot = await launchRobot();
  await robot.tab('Remote');
  await robot.toggle('Sharing').click();
  const code = await robot.page.getByText(/^\w{4}-\w{4}-\w{4}-\w{4}$/).innerText();
  const address = (await robot.page.getByText('app --connect').innerText()).split(' ').pop();

  const page = await robot.context.newPage();
  const { button, field, role } = locators(page);
  await page.goto(await urlOf(startCli([...connectFlags(address), '--code', code])));
  await page.getByText('Also connected: the robot’s own screen').waitFor();
  await robot.see(`Also connected: ${hostname()}`);
  await waitFor(async () => {
    await button('Stop').click();
    expect(robot.board.lines()).toContain('#STOP');
  });
  await robot.expectAccessible();

  await role('tab', 'Terminal').click();
  await field('Command').fill('#1P12');
  robot.host.child.kill('SIGSTOP');
  await page.getByText('Cut off from the robot').waitFor();
  robot.host.child.kill('SIGCONT');
  await page.getByText('Cut off from the robot').waitFor({ state: 'detached' });
  expect(await field('Command').inputValue()).toBe('#1P12');

  await robot.press(`Revoke ${hostname()}`, 'Revoke');
  await page.getByText('This computer is no longer paired').waitFor();
});
