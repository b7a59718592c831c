import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import { memo, type KeyboardEvent, type MouseEvent, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { PADS, type AxisId, type PadName } from '../../../model/drive/controls';
import { FingerArea, Icon, PlainView, Row, Text } from '../../../ui';
import { useTopic } from '../../useApi';
import { useJobs } from '../jobs';
import { KeyCaps } from './KeyCaps';
import { Knob } from './Knob';
import { PadFace } from './PadFace';
import { useAxisKeys, type AxisKeys } from './useAxisKeys';
import { useGrip } from './useGrip';

/** Above the pad, where no thumb hides it. */
export const CAPTION_DP = 44;
const KNOB_DP = 56;
/** Of the pad's width. */
const RADIUS_SHARE = 0.465;

export const Pad = memo(function Pad({ name, sizeDp }: { name: PadName; sizeDp: number }) {
  const ids = PADS[name];
  const controls = useTopic('drive.controls');
  const { nameOf } = useJobs();
  const [across, up] = ids.map((id) => nameOf(controls[id]));
  const reachDp = RADIUS_SHARE * sizeDp - KNOB_DP / 2;
  const grip = useGrip(ids, reachDp);
  const keys = useArrowKeys(ids, [!!across, !!up]);
  return (
    <PlainView style={{ width: sizeDp, alignSelf: 'center' }}>
      <View style={styles.captions}>
        {up && <Caption id={ids[1]} words={up} />}
        {across && <Caption id={ids[0]} words={across} />}
      </View>
      <FingerArea {...grip}>
        <PlainView
          accessible
          collapsable={false}
          role="group"
          aria-label={name}
          {...keys}
          style={{ height: sizeDp, alignItems: 'center', justifyContent: 'center' }}
        >
          <PadFace sizeDp={sizeDp} goesAcross={!!across} goesUp={!!up} />
          {(across || up) && <Knob sizeDp={KNOB_DP} grip={grip} reachDp={reachDp} />}
        </PlainView>
      </FingerArea>
    </PlainView>
  );
});

/** The props that make a pad a Tab stop, with a pair of arrows for each axis that has a job. */
function useArrowKeys(
  [xId, yId]: readonly [AxisId, AxisId],
  [goesAcross, goesUp]: boolean[],
): object {
  const [x, y] = [useAxisKeys(xId), useAxisKeys(yId)];
  const axes: Partial<Record<string, AxisKeys>> = {
    ...(goesAcross && { ArrowLeft: x, ArrowRight: x }),
    ...(goesUp && { ArrowUp: y, ArrowDown: y }),
  };
  if (Platform.OS !== 'web' || !(goesAcross || goesUp)) return {};
  return {
    tabIndex: 0,
    'aria-keyshortcuts': Object.keys(axes).join(' '),
    onKeyDown: (event: KeyboardEvent) =>
      axes[event.key]?.press(event.key) && event.preventDefault(),
    onKeyUp: ({ key }: KeyboardEvent) => axes[key]?.lift(),
    onBlur: () => [x, y].forEach(({ lift }) => lift()),
    // With the focus, it would take the arrows from the control that they are bound to.
    onMouseDown: (event: MouseEvent) => event.preventDefault(),
  };
}

function Caption({ id, words }: { id: AxisId; words: string }): ReactElement {
  const walked = useTopic('drive.state', ({ gait }) =>
    gait?.controlId === id ? `${gait.name} ${gait.speed.toFixed(1)}×` : null,
  );
  return (
    <Row gap="xs">
      <Icon icon={id.endsWith('x') ? MoveHorizontal : MoveVertical} size={14} color="muted" />
      <Text
        variant="note"
        color={walked ? 'trace' : 'ink'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.words}
      >
        {walked ?? words}
      </Text>
      <KeyCaps id={id} />
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  captions: {
    height: CAPTION_DP,
    justifyContent: 'flex-end',
    gap: 2,
    paddingHorizontal: theme.space.md,
  },
  words: { flex: 1, fontWeight: '600' },
}));
