import {
  blenderBinary,
  lynxmotionConfig,
  lynxmotionCsv,
  maestroXml,
} from '../../support/samples/sampleFiles';
import { rigText } from '../../support/samples/sampleRig';
import { describeOnHermes, launchConnected } from '../hermes';
import { importFile } from './actions';

describeOnHermes('files', () => {
  test("a rig file's set-up and sequences come back byte for byte", async () => {
    const phone = await launchConnected();
    await phone.tap('Groups');
    await importFile(phone, 'arm.json', rigText());
    await phone.tap(/^Settings:/);
    await phone.tap(/^Export rig file/);
    await phone.pass(1000);

    const robotIn = (text) => text.slice(text.indexOf('"name": '));
    expect(robotIn(phone.files.shared[0].text)).toBe(robotIn(rigText()));
  });

  test('XML in UTF-16, bytes and CSV are read', async () => {
    const phone = await launchConnected();
    async function pick(button, content, words) {
      phone.files.offer('file', content);
      await phone.tap(button);
      await phone.see(words);
    }
    await phone.tap('Groups');
    await phone.tap('Sequences');
    await phone.tap('Import');

    const xml = `\uFEFF${maestroXml([{ name: 'Épaule 🦾' }], [[100, '6000']])}`;
    await pick('Choose a file', Buffer.from(xml, 'utf16le'), 'Épaule 🦾');
    await pick('Change file', blenderBinary([{ 0: 375, 1: 400 }]), 'from 375 to 400');
    await pick('Change file', lynxmotionCsv([[1, { 0: 45 }, 500]]), 'holds angles');
    await pick('Choose ConfigSSC32.cfg', lynxmotionConfig({}), 'Arm 1');
  });
});
