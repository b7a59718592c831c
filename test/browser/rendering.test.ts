import { DESKTOP, PHONE, waitFor } from '../support/browser/launchApp';
import { launchControl } from '../support/browser/launchControl';

/** Runs in the page. Notes each channel row in which React rendered anything, as its DevTools would. */
function watchRows() {
  const PERFORMED_WORK = 1;
  const rows = (window['renderedRows'] = new Set());
  function visit(fiber, outerRow) {
    const id = fiber.memoizedProps?.testID;
    const row = id?.startsWith('channel-') ? id : outerRow;
    if (row && fiber.flags & PERFORMED_WORK) rows.add(row);
    if (fiber.child === fiber.alternate?.child) return;
    for (let child = fiber.child; child; child = child.sibling) visit(child, row);
  }
  window['__REACT_DEVTOOLS_GLOBAL_HOOK__'] = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_, root) => visit(root.current, null),
  };
}

async function launchWatched(preferences) {
  const app = await launchControl({ preferences });
  await app.page.addInitScript(watchRows);
  await app.page.reload();
  await app.waitUntilConnected();
  const takeRows = () =>
    app.page.evaluate(() => {
      const rows = [...window['renderedRows']];
      window['renderedRows'].clear();
      return rows;
    });
  expect(await takeRows()).toHaveLength(16);
  return { app, takeRows };
}

test('moving one slider renders one row', async () => {
  const { app, takeRows } = await launchWatched({ control: { live: true } });

  await app.drag('Channel 3 pulse', 2500);
  await app.board.waitForText('#3P2500T500');

  expect(await takeRows()).toEqual(['channel-3']);
});

test('a stream of moves renders no row', async () => {
  const { app, takeRows } = await launchWatched({ remote: { enabled: true } });
  const peer = await app.reachByUdp();
  const spoken = () => app.slider('Channel 1 pulse').getAttribute('aria-valuetext');
  // The first move does render it: the thumb is no longer hollow.
  for (const pulseUs of [900, 1000]) {
    await takeRows();
    await peer.send(`#1P${pulseUs}T100`);
    await waitFor(async () => expect(await spoken()).toBe(`${pulseUs} microseconds`));
  }
  expect(await app.field('Channel 1 value').inputValue()).toBe('1000');
  expect(await takeRows()).toEqual([]);
});

test('a toast shows on the tab in view, though every tab is mounted', async () => {
  const app = await launchControl();
  for (const name of ['Remote', 'Groups', 'Control']) await app.openTab(name);
  await app.button('Send all').click();
  await app.page.getByRole('alert').getByText('Switch on at least one channel').waitFor();
});

test('a hidden tab renders nothing under traffic, and is up to date on return', async () => {
  const { app, takeRows } = await launchWatched({ remote: { enabled: true } });
  const peer = await app.reachByUdp();
  await app.openTab('Terminal');
  await takeRows();

  await peer.send('#1P900#2P2100T100');
  await app.page.getByText('#1P900#2P2100T100').first().waitFor();
  await peer.send('#1P1000T100');
  await app.page.getByText('#1P1000T100').first().waitFor();

  expect(await takeRows()).toEqual([]);
  await app.openTab('Control');
  await waitFor(async () => expect(await app.valueOf('Channel 1 pulse')).toBe(1000));
  expect(await app.valueOf('Channel 2 pulse')).toBe(2100);
});

test("the styles are applied, and follow the system's theme", async () => {
  const app = await launchControl();
  const barColour = () => app.bar.evaluate((bar) => getComputedStyle(bar).backgroundColor);
  expect(await barColour()).toBe('rgb(11, 74, 51)');
  await app.page.emulateMedia({ colorScheme: 'dark' });
  expect(await barColour()).toBe('rgb(7, 40, 28)');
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
