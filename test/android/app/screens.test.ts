import { describeOnHermes, launchConnected } from '../hermes';
import { importFile, saveGroup, switchRemoteOn } from './actions';

describeOnHermes('the screens', () => {
  let phone;
  beforeEach(async () => void (phone = await launchConnected()));

  it('all render from native components, with nothing to warn of', async () => {
    await saveGroup(phone);
    async function visit(name, words) {
      await phone.tap(name);
      await phone.see(words);
      await phone.tap('Back');
    }

    await visit(/^Settings:/, /^Baud rate/im);
    await phone.tap('Channel 1 nudge and set-up');
    await visit('Set up channel 1', 'Minimum');
    await phone.tap('Groups');
    await visit('Edit group 1', 'Try pose');
    await phone.tap('Poses');
    await visit('New pose', 'Capture pose');
    await phone.tap('Sequences');
    await visit('Import', 'Choose');
    await phone.tap('New sequence');
    await phone.type('Sequence name', 'Wave');
    await visit('Create', 'Wave');
    await phone.tap('Terminal');
    await phone.tap('Plot');
    await phone.usb.say('\x1b[31m5 µs\x1b[0m\r\na:1 b:2\r\na:2 b:3\r\n');
    await phone.see(/5 µs$/m);
    await switchRemoteOn(phone);
    await phone.see('192.168.1.20');
  });

  it('import a picked file, which then plays', async () => {
    await phone.tap('Groups');
    await importFile(phone, 'Nod.txt', '#1P1000T100\n#1P2000T100\n');
    await phone.tap('Play Nod');
    await phone.pass(5000);
    expect(await phone.usb.written).toMatch(/^#1P1000T\d+\r\n#1P2000T100\r\n$/);
  });

  it('build a sequence from poses, and reverse it', async () => {
    const tap = async (...names) => {
      for (const name of names) {
        await phone.tap(name);
        await phone.pass(600);
      }
    };
    await tap('Groups', 'Poses', 'New pose');
    for (const pulse of ['1000', '2000']) {
      await phone.type('Channel 1 value', pulse);
      await phone.submit('Channel 1 value');
      await phone.pass(600);
      await tap('Capture pose', 'Save');
    }
    await tap('Back', 'Make a sequence', 'Add Pose 1', 'Add Pose 2', 'Done');
    await tap('More', /^Select steps/, 'Select', 'Reverse', 'Play');
    expect(await phone.usb.written).toBe('#1P2000T500\r\n#1P1000T500\r\n');
  });

  it('never take back a keystroke in a dialog, which would move the cursor', async () => {
    await phone.tap('Groups');
    await phone.tap('Sequences');
    await phone.tap('New sequence');
    await phone.type('Sequence name', 'Wave');
    expect((await phone.screen.find('Sequence name')).props.text).toBe('Wave');
    expect(await phone.screen.overwrites).toEqual([]);
  });

  it("move the Terminal's options into Tools for very large text", async () => {
    await phone.tap('Terminal');
    await phone.setFontScale(1.3);
    expect(await phone.shows('Raw mode')).toBe(true);
    await phone.setFontScale(2);
    expect(await phone.shows('Raw mode')).toBe(false);
    await phone.tap('Tools');
    expect(await phone.shows('Raw mode')).toBe(true);
  });

  it('let unistyles restyle a hidden tab, and leave it no pointer to a view that is gone', async () => {
    const { screen } = phone;
    const { tag } = await screen.find('Centre channel 1');
    await phone.tap('Groups');
    expect(await screen.has('Centre channel 1')).toBe(false);
    expect(await phone.styledTags()).toContain(tag);

    await phone.setColorScheme('dark');
    await phone.tap('Control');
    expect((await screen.find('Centre channel 1')).tag).toBe(tag);
    await phone.tap('Remote');

    await phone.swipeAway();
    expect([await screen.viewCount(), await phone.styledTags()]).toEqual([0, []]);
  });
});

describeOnHermes('the tab bar', () => {
  it('is back after the activity died with the keyboard up', async () => {
    const phone = await launchConnected();
    await phone.emit('keyboardDidShow', { endCoordinates: { screenY: 400, height: 340 } });
    await phone.pass(100);
    expect(await phone.screen.has('Groups')).toBe(false);
    await phone.swipeAway();
    await phone.pass(100);
    await phone.reopen();
    await phone.see('Groups');
  });
});
