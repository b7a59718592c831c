import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { sourcesOf } from '../../model/drive/sources';
import { clamp } from '../../support/range';
import { PlainView, useDialogOpen, useIsShown, useSize, type Size } from '../../ui';
import { useTopic } from '../useApi';
import { Buttons } from './surface/Buttons';
import { Fader } from './surface/Fader';
import { CAPTION_DP, Pad } from './surface/Pad';
import { useKeys } from './controllers';

const PAD_RANGE_DP = { min: 160, max: 260 };
/** For two rows of buttons, or three. */
const KEYS_DP = { low: 120, high: 184 };
const LEAST_STAGE_DP = 96;
const FADER_DP = { narrow: 48, wide: 72 };
/** What the faders and three buttons need between the pads, and what they would like. */
const MIDDLE_DP = { least: 240, liked: 380 };

/** The pads, faders and buttons. It fills its parent, and gives `children` the room that is left. */
export function DriveSurface({ children }: { children?: ReactNode }): ReactElement {
  const [size, onLayout] = useSize(useWindowDimensions());
  const controls = useTopic('drive.controls');
  const isBound = useCallback(
    (key: string) =>
      Object.values(controls).some((one) => sourcesOf(one).some(({ name }) => name === key)),
    [controls],
  );
  const isCovered = useDialogOpen();
  useKeys(useIsShown() && !isCovered ? isBound : null);

  const Layout = size.width >= 2 * PAD_RANGE_DP.min + MIDDLE_DP.least ? Across : Upright;
  return (
    <View onLayout={onLayout} style={styles.surface}>
      <Layout {...size} stage={<View style={styles.stage}>{children}</View>} />
    </View>
  );
}

type LayoutProps = Size & { stage: ReactElement };

function Upright({ width, height, stage }: LayoutProps): ReactElement {
  const roomDp = height - CAPTION_DP - LEAST_STAGE_DP;
  const padDp = clamp(Math.min(width / 2, roomDp - KEYS_DP.low), PAD_RANGE_DP);
  const isTall = roomDp - padDp >= KEYS_DP.high;
  return (
    <>
      {stage}
      <PlainView style={{ flexDirection: 'row', height: isTall ? KEYS_DP.high : KEYS_DP.low }}>
        <Fader id="fader-1" widthDp={FADER_DP.wide} />
        <Buttons columnCount={isTall ? 2 : 3} />
        <Fader id="fader-2" widthDp={FADER_DP.wide} />
      </PlainView>
      <View style={[styles.row, styles.ruled]}>
        <Pad name="Left pad" sizeDp={padDp} />
        <Pad name="Right pad" sizeDp={padDp} />
      </View>
    </>
  );
}

function Across({ width, height, stage }: LayoutProps): ReactElement {
  const padDp = clamp(Math.min((width - MIDDLE_DP.liked) / 2, height - CAPTION_DP), PAD_RANGE_DP);
  const faderDp = width - 2 * padDp >= MIDDLE_DP.liked ? FADER_DP.wide : FADER_DP.narrow;
  const isTall = height - padDp - CAPTION_DP >= 2 * LEAST_STAGE_DP;
  return (
    <>
      {isTall && stage}
      <View style={[styles.row, !isTall && styles.fill]}>
        <Pad name="Left pad" sizeDp={padDp} />
        <Fader id="fader-1" widthDp={faderDp} />
        <View style={styles.middle}>
          {!isTall && stage}
          <PlainView style={{ height: isTall ? KEYS_DP.high : KEYS_DP.low }}>
            <Buttons columnCount={3} />
          </PlainView>
        </View>
        <Fader id="fader-2" widthDp={faderDp} />
        <Pad name="Right pad" sizeDp={padDp} />
      </View>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  surface: { flex: 1, overflow: 'hidden', userSelect: 'none' },
  stage: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  middle: { flex: 1, justifyContent: 'center' },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  ruled: { borderTopWidth: 1, borderColor: theme.colors.rule },
}));
