import Play from 'lucide-react-native/icons/play';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { asSentence, Icon, Text, Touchable } from '../../../ui';

interface WordsProps {
  name?: string;
  change: string;
  timing: string;
  fault: string | null;
}

interface StepRowProps extends WordsProps {
  stepId: number;
  number: number;
  playing: boolean;
  selected: boolean;
  rowDp: number;
  onSelect(stepId: number | null): void;
}

export const StepRow = memo(function StepRow(props: StepRowProps) {
  const { stepId, number, playing, selected, rowDp, onSelect, ...words } = props;
  return (
    <Touchable
      testID="step"
      selected={selected}
      onPress={() => onSelect(selected ? null : stepId)}
      style={[styles.row, selected && styles.selected, { height: rowDp }]}
    >
      <Text mono color="muted" style={styles.number}>
        {number}
      </Text>
      <Words {...words} />
      {words.fault && <Icon icon={TriangleAlert} color="danger" />}
      {playing && <Icon filled icon={Play} color="trace" size={16} />}
    </Touchable>
  );
});

/** Apart, since an edit above a step changes only its number. */
const Words = memo(function Words({ name, change, timing, fault }: WordsProps) {
  const detail = name ? `${timing} · ${change}` : timing;
  return (
    <View style={styles.words}>
      <Text variant={name ? 'strong' : 'body'} numberOfLines={1}>
        {name || change}
      </Text>
      <Text variant="note" color={fault ? 'danger' : 'muted'} numberOfLines={1}>
        {fault ? asSentence(fault) : detail}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    paddingHorizontal: theme.space.md,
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
