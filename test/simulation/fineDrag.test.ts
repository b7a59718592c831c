import { SHOWN_UNITS } from '../../src/model/joints/scale';
import { gearOf, snap } from '../../src/ui/controls/slider/sliderScale';
import { startSimulatedApp } from '../support/simulated/simulatedApp';

const TRACK_DP = 155;

describe.each(['standard', 'feetech-sts', 'lx-16a'] as const)('on %s', (board) => {
  test.each(SHOWN_UNITS)(
    "the finest drag in %s units meets each of the board's steps",
    async (unit) => {
      const { engine } = await startSimulatedApp({ board, unit, devices: [] });
      const wiring = engine.joints.wiring();
      const { scale, rangeUs } = wiring.channels.get(1);
      const slider = { ...scale.range(rangeUs), step: scale.step, fineStep: scale.dragStep };
      const { perDp, step } = gearOf(slider, TRACK_DP, 1);
      const values = Array.from({ length: 300 }, (_, dp) => {
        const shown = snap(scale.show(1700) + dp * perDp, { ...slider, step });
        engine.control.setPulse(1, scale.read(shown));
        return wiring.scale.show(engine.control.row(1).pulseUs);
      });
      expect(values.at(-1) - values[0]).toBeGreaterThan(30);
      expect(new Set(values).size).toBe(values.at(-1) - values[0] + 1);
    },
  );
});
