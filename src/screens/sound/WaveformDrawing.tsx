import { useAtomValue } from 'jotai';
import { useEffect, useState, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { loudestOf, type Waveform } from '../../model/sound/waveform';
import { LANE_DP, xOf, type View } from '../../model/timeline/view';
import { LEVEL_MS } from '../../support/levels';
import { tenthsText } from '../../support/tenths';
import { useTheme } from '../../ui';
import type { Desk } from '../timeline/desk';
import { useApi } from '../useApi';

const BAR_DP = 2;
const BAR_PITCH_DP = 3;
const TALLEST_DP = LANE_DP - 8;

/** The bars keep to the sound's own time, so they slide with a pan and do not flicker. */
function pathOf(waveform: Waveform, view: View): string {
  const barMs = (BAR_PITCH_DP * view.spanMs) / view.widthDp;
  const endMs = Math.min(view.fromMs + view.spanMs, waveform[0]!.length * LEVEL_MS);
  const loudest = waveform.at(-1)![0] || 1;
  let path = '';
  for (
    let atMs = Math.max(0, Math.floor(view.fromMs / barMs)) * barMs;
    atMs < endMs;
    atMs += barMs
  ) {
    const level = loudestOf(waveform, atMs / LEVEL_MS, (atMs + barMs) / LEVEL_MS);
    const heightDp = Math.max(1, Math.round(TALLEST_DP * (level / loudest) ** 2));
    path += `M${tenthsText(xOf(view, atMs + barMs / 2))} ${(LANE_DP - heightDp) / 2}v${heightDp}`;
  }
  return path;
}

/** Give it the sound's id as its key. */
export function WaveformDrawing({ desk }: { desk: Desk }): ReactElement | null {
  const view = useAtomValue(desk.view);
  const { sounds } = useApi();
  const { colors } = useTheme();
  const [waveform, setWaveform] = useState<Waveform | null>(null);
  useEffect(() => {
    void sounds.waveform(desk.id).then((read) => read.ok && setWaveform(read.value));
  }, [sounds, desk]);

  return (
    waveform &&
    view && (
      <Svg aria-hidden testID="waveform" width={view.widthDp} height={LANE_DP} pointerEvents="none">
        <Path d={pathOf(waveform, view)} stroke={colors.silkMuted} strokeWidth={BAR_DP} />
      </Svg>
    )
  );
}
