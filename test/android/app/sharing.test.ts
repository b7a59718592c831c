import { decode, encode } from '@msgpack/msgpack';
import { RELEASE } from '../../../src/model/sharing';
import { describeOnHermes, launchConnected } from '../hermes';

function framed(message: Uint8Array) {
  const header = Buffer.alloc(4);
  header.writeUInt32BE(message.length);
  return Buffer.concat([header, message]).toString('base64');
}

describeOnHermes('sharing', () => {
  it('pairs a computer, names it on the screen, and obeys its Stop', async () => {
    const phone = await launchConnected();
    await phone.tap('Remote');
    await phone.tap('Sharing');
    await phone.pass(100);
    const [code] = (await phone.screen.text()).match(/\w{4}-\w{4}-\w{4}-\w{4}/);

    const hello = {
      release: RELEASE,
      computer: 'bench',
      code: code.replaceAll('-', ''),
      isScreen: true,
    };
    await phone.sharing.open();
    await phone.sharing.deliver(framed(Buffer.from(JSON.stringify(hello))));
    await phone.pass(100);
    expect(await phone.screen.text()).toContain('Also connected: bench');
    expect(await phone.service.notice).toMatchObject({
      keepsCpuAwake: true,
      offersRemoteOff: true,
    });

    await phone.sharing.deliver(
      framed(encode({ t: 'q', i: 'one', m: 'call', a: ['app.stop', []] })),
    );
    await phone.pass(100);
    const messages = (await phone.sharing.sent)
      .slice(1)
      .map((base64) => Buffer.from(base64, 'base64').subarray(4))
      .flatMap((bytes) => (bytes.length > 0 ? [decode(bytes)] : []));
    expect(messages).toContainEqual(expect.objectContaining({ i: 'one', r: { ok: true } }));
    expect(await phone.usb.written).toBe('#STOP\r\n');
  });
});
