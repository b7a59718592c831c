import { describeOnHermes, launchConnected } from '../hermes';
import { createFromTemplate } from './actions';

describeOnHermes('a template', () => {
  it('is drawn, gets other gaits, and walks', async () => {
    const phone = await launchConnected();
    await createFromTemplate(phone, /^Hexapod 12,/);
    await phone.tap('Groups');
    await phone.tap('Gaits');
    await phone.tap('Ripple');
    await phone.tap('Save gaits');
    await phone.see('Saved the gaits');
    await phone.tap('Sequences');
    await phone.tap('Play Forward');
    await phone.pass(2000);
    expect(await phone.usb.written).toMatch(/\n(#\d+P\d+){12}T100\r\n$/);
  });
});
