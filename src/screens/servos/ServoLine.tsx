import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import type { WiredJoint } from '../../model/joints/wiring';
import { Text } from '../../ui';
import { useTopic } from '../useApi';

/** What a servo measures, under its row. It is always one line, so that no slider shifts. */
export function ServoLine({ wired }: { wired: WiredJoint }): ReactElement | null {
  return useTopic('joints.wiring', ({ board }) => board.hasFeedback) ? (
    <Measured wired={wired} />
  ) : null;
}

function Measured({ wired: { joint, scale } }: { wired: WiredJoint }): ReactElement {
  const state = useTopic('servos.states', (states) => states[joint.channel]);
  const isRelaxed = useTopic('servos.relaxed', (relaxed) => relaxed.includes(joint.channel));
  const { pulseUs, loadPercent, celsius, volts, isSilent } = state ?? {};
  const part = (value: number | undefined, words: (known: number) => string): string[] =>
    typeof value === 'number' ? [words(value)] : [];
  const parts = [
    ...part(pulseUs, (us) => `${isRelaxed ? 'Relaxed at' : 'At'} ${scale.show(us)}`),
    ...part(isRelaxed ? undefined : loadPercent, (load) => `load ${load}%`),
    ...part(celsius, (degrees) => `${degrees} °C`),
    ...part(volts, (known) => `${known.toFixed(1)} V`),
  ];
  return (
    <Text
      mono
      variant="note"
      color={isSilent ? 'danger' : 'muted'}
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      style={styles.line}
    >
      {isSilent ? 'No answer' : parts.join(' · ') || 'Not measured yet'}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  line: { paddingHorizontal: theme.space.md, paddingBottom: theme.space.xs },
}));
