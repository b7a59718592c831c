import { memo, useMemo, type KeyboardEvent, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { controlName, type AxisId } from '../../../model/drive/controls';
import { derive } from '../../../support/changing';
import { FingerArea, PlainView, Text, useSize, useSpokenValue } from '../../../ui';
import { useChangingTopic, useTopic } from '../../useApi';
import { useJobs } from '../jobs';
import { KeyCaps } from './KeyCaps';
import { Knob } from './Knob';
import { PERCENT, useAxisKeys } from './useAxisKeys';
import { useGrip, type Grip } from './useGrip';

const KNOB_DP = 36;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const CENTRED: ViewStyle = { flex: 1, alignItems: 'center', justifyContent: 'center' };

export const Fader = memo(function Fader({ id, widthDp }: { id: AxisId; widthDp: number }) {
  const words = useJobs().nameOf(useTopic('drive.controls')[id]);
  const [{ height }, onLayout] = useSize();
  const reachDp = Math.max(1, (height - KNOB_DP) / 2);
  const grip = useGrip([id], reachDp);
  return (
    <PlainView style={{ width: widthDp }}>
      <Text
        variant="note"
        color="ink"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.words}
      >
        {words}
      </Text>
      {words !== null && <KeyCaps id={id} />}
      <FingerArea {...grip}>
        <View collapsable={false} onLayout={onLayout} style={styles.travel}>
          <View style={[styles.slot, words !== null && styles.bound]} />
          <Thumb {...{ id, grip, reachDp, words }} />
        </View>
      </FingerArea>
    </PlainView>
  );
});

interface ThumbProps {
  id: AxisId;
  grip: Grip;
  reachDp: number;
  words: string | null;
}

function Thumb({ id, grip, reachDp, words }: ThumbProps): ReactElement {
  const state = useChangingTopic('drive.state');
  const spoken = useSpokenValue(
    useMemo(() => derive(state, ({ values }) => Math.round(100 * values[id])), [state, id]),
    PERCENT,
    (percent) => (words ? `${words} ${percent}%` : 'Not set up'),
  );
  const { press, lift } = useAxisKeys(id);
  const keys = {
    onKeyDown: (event: KeyboardEvent) => press(event.key) && event.preventDefault(),
    onKeyUp: lift,
    onBlur: lift,
  };
  return (
    <PlainView
      accessible
      role="slider"
      aria-label={controlName(id)}
      {...spoken}
      aria-disabled={!words}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) => {
        press(actionName === 'increment' ? 'ArrowUp' : 'ArrowDown');
        lift();
      }}
      tabIndex={words ? 0 : -1}
      {...keys}
      style={CENTRED}
    >
      {words && <Knob grip={grip} sizeDp={KNOB_DP} reachDp={reachDp} />}
    </PlainView>
  );
}

const styles = StyleSheet.create((theme) => ({
  words: {
    minHeight: 16,
    marginTop: theme.space.sm,
    paddingHorizontal: 2,
    fontWeight: '600',
    textAlign: 'center',
  },
  travel: { flex: 1, marginTop: theme.space.xs, marginBottom: theme.space.sm },
  slot: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '50%',
    width: 14,
    marginLeft: -7,
    borderRadius: 7,
    borderWidth: 1,
    borderColor: theme.colors.rule,
  },
  bound: { borderColor: theme.colors.outline, backgroundColor: theme.colors.mask },
}));
