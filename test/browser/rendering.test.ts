import { DESKTOP, PHONE, waitFor } from '../support/browser/launchApp';
import { launchControl } from '../support/browser/launchControl';

test('a toast shows on the tab in view, though every tab is mounted', async () => {
  const app = await launchControl();
  for (const name of ['Remote', 'Groups', 'Control']) await app.openTab(name);
  await app.button('Send all').click();
  await app.page.getByRole('alert').getByText('Switch on at least one channel').waitFor();
});

test('a hidden tab is up to date on return', async () => {
  const app = await launchControl({ preferences: { remote: { enabled: true } } });
  const peer = await app.reachByUdp();
  await app.openTab('Terminal');

  await peer.send('#1P900#2P2100T100');
  await app.page.getByText('#1P900#2P2100T100').first().waitFor();
  await peer.send('#1P1000T100');
  await app.page.getByText('#1P1000T100').first().waitFor();

  await app.openTab('Control');
  await waitFor(async () => expect(await app.valueOf('Channel 1 pulse')).toBe(1000));
  expect(await app.valueOf('Channel 2 pulse')).toBe(2100);
});

test("the styles are applied, and follow the system's theme", async () => {
  const app = await launchControl();
  const barColour = () => app.bar.evaluate((bar) => getComputedStyle(bar).backgroundColor);
  const light = await barColour();
  await app.page.emulateMedia({ colorScheme: 'dark' });
  expect(new Set([light, await barColour(), 'rgba(0, 0, 0, 0)']).size).toBe(3);
});

test('a tab that was hidden when the window changed fits it on return', async () => {
  const app = await launchControl({ browser: { viewport: { width: 800, height: 900 } } });
  await app.button('Channel 1 up 1 µs').waitFor();
  await app.openTab('Remote');

  await app.page.setViewportSize(PHONE);
  await app.openTab('Control');

  await app.button('Channel 1 nudge and set-up').waitFor();
});

test.each([
  ['light', PHONE],
  ['dark', PHONE],
  ['light', DESKTOP],
  ['dark', DESKTOP],
] as const)('Control and Settings pass axe, with 48 px targets: %s, %j', async (...look) => {
  const [colorScheme, viewport] = look;
  const app = await launchControl({
    serial: 'virtual',
    browser: { colorScheme, viewport },
    channels: {
      1: { name: 'Base', angleScale: { degreesAt500Us: -90, degreesAt2500Us: 90 } },
      2: { mirrors: 1 },
      3: { continuous: true },
      4: { hidden: true },
    },
  });
  async function expectAccessible() {
    expect(await app.axeViolations()).toEqual([]);
    const small = await app.page
      .locator('button, input, [role=switch], [role=radio], [role=slider], [role=tab]')
      .filter({ visible: true })
      .evaluateAll((controls: HTMLElement[]) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 48)
          .map(({ outerHTML }) => outerHTML),
      );
    expect(small).toEqual([]);
  }

  await app.type('Channel 1 value', 9999);
  await app.button('Send all').click();
  await expectAccessible();
  await app.button('Disconnect').click();
  await expectAccessible();
  await app.openSettings();
  await expectAccessible();
  await app.page.getByRole('button', { name: 'Board profile' }).click();
  await expectAccessible();
});
