import { describeOnHermes, launchConnected } from '../hermes';
import { createFromTemplate } from './actions';

describeOnHermes('a template', () => {
  it('is drawn, gets other gaits, and walks', async () => {
    const phone = await launchConnected();
    await createFromTemplate(phone, /^Hexapod 12,/);
    await phone.tap('Control');
    await phone.tap('Gaits');
    await phone.tap('Ripple');
    await phone.tap('Save gaits');
    await phone.see('Saved the gaits');
    await phone.tap('Groups');
    await phone.tap('Sequences');
    await phone.tap('Play Forward');
    await phone.pass(2000);
    expect(await phone.usb.written).toMatch(/\n(#\d+P\d+){12}T100\r\n$/);

    const pathsOf = ({ props, children }) => (props.d ?? '') + children.map(pathsOf).join('');
    const frames = new Set();
    for (let frame = 0; frame < 4; frame++) {
      frames.add(pathsOf(await phone.screen.find('Drawing of the robot')));
      await phone.pass(70);
    }
    expect(frames.size).toBe(4);
  });
});
