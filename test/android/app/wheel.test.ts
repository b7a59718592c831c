import { defaultJoint } from '../../../src/model/joints/joint';
import { seedDataFolder } from '../../support/real/seedDataFolder';
import { describeOnHermes, launchConnected } from '../hermes';

const WHEEL = { ...defaultJoint(6), continuous: true, homeUs: 1485 };
const STOPPED = /#STOP\r\n#6P1485T\d+\r\n$/;

describeOnHermes('a turning wheel', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchConnected(await seedDataFolder({ channels: { 6: WHEEL } }));
    await phone.tap('Live');
    await phone.type('Channel 6 value', '1850');
    await phone.submit('Channel 6 value');
    await phone.pass(10_000);
    expect(await phone.usb.written).toBe('#6P1850T500\r\n');
  });

  it("holds the service and a wake lock, until the notification's Stop", async () => {
    expect(await phone.permissionRequests).toEqual(['android.permission.POST_NOTIFICATIONS']);
    await phone.swipeAway();
    await phone.pass(60_000);
    expect(await phone.service.notice).toMatchObject({ keepsCpuAwake: true });

    await phone.service.tap('stop');
    await phone.pass(3000);
    expect(await phone.usb.written).toMatch(STOPPED);
    expect(await phone.service.notice).toBeNull();
  });

  it('is stopped before a crash in Kotlin may end the process', async () => {
    await phone.kotlin.crash();
    await phone.pass(1000);
    expect(await phone.kotlin.writtenAtEnd).toMatch(STOPPED);
  });

  describe('in a JavaScript crash', () => {
    beforeEach(async () => {
      phone.expectsCrash = true;
      await phone.swipeAway();
    });

    it('is stopped before the process ends, whatever else is thrown meanwhile', async () => {
      for (const message of ['first', 'second']) await phone.throwInTask(message);
      await phone.pass(1000);
      const { message, written } = await phone.crash;
      expect(message).toContain('first');
      expect(written).toMatch(STOPPED);
    });

    it('is stopped when not even Stop can be drawn', async () => {
      await phone.throwInEveryControl('no view');
      await phone.reopen();
      await phone.pass(1000);
      expect(await phone.crash.written).toMatch(STOPPED);
    });

    it('does not keep the app running if the device has stalled', async () => {
      phone.usb.holdsWrites = true;
      await phone.throwInTask('first');
      await phone.pass(3000);
      expect(await phone.crash.message).toContain('first');
    });
  });
});
