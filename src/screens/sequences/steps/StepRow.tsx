import Play from 'lucide-react-native/icons/play';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, useCallback, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Wiring } from '../../../model/wiring';
import type { Step } from '../../../model/sequence';
import { asSentence, Icon, Text, Touchable } from '../../../ui';
import { useEngine } from '../../useEngine';
import { describeChange, describeTiming } from '../sequenceWords';

interface StepRowProps {
  id: string;
  wiring: Wiring;
  index: number;
  step: Step;
  previous?: Step;
  fault?: string;
  selected: boolean;
  onSelect(index: number | null): void;
}

export const StepRow = memo(function StepRow(props: StepRowProps) {
  const { id, wiring, index, step, previous, fault, selected, onSelect } = props;
  const change = describeChange(wiring, step, previous);
  const timing = describeTiming(step);
  const detail = step.name ? `${timing} · ${change}` : timing;
  return (
    <Touchable
      testID="step"
      selected={selected}
      onPress={() => onSelect(selected ? null : index)}
      style={[styles.row, selected && styles.selected]}
    >
      <Text mono color="muted" style={styles.number}>
        {index + 1}
      </Text>
      <View style={styles.words}>
        <Text variant={step.name ? 'strong' : 'body'} numberOfLines={1}>
          {step.name || change}
        </Text>
        <Text variant="note" color={fault ? 'danger' : 'muted'} numberOfLines={1}>
          {fault ? asSentence(fault) : detail}
        </Text>
      </View>
      {fault ? <Icon icon={TriangleAlert} color="danger" /> : <PlayingMark {...{ id, index }} />}
    </Touchable>
  );
});

/** Subscribes by itself, so that a new step renders two marks and no row. */
function PlayingMark({ id, index }: { id: string; index: number }) {
  const { atoms, player } = useEngine();
  const playing = useSyncExternalStore(
    useCallback((onChange) => atoms.sub(player.statesAtom, onChange), [atoms, player]),
    () => atoms.get(player.statesAtom)[id]?.stepIndex === index,
  );
  return playing && <Icon filled icon={Play} color="trace" size={16} />;
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    minHeight: 52,
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.xs,
    borderBottomWidth: 1,
    borderLeftWidth: 4,
    borderBottomColor: theme.colors.rule,
    borderLeftColor: 'transparent',
    backgroundColor: theme.colors.surface,
  },
  selected: { borderLeftColor: theme.colors.trace, backgroundColor: theme.colors.traceWash },
  number: { minWidth: 20, textAlign: 'right' },
  words: { flex: 1, gap: 2 },
}));
