import Link2 from 'lucide-react-native/icons/link-2';
import Play from 'lucide-react-native/icons/play';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { asSentence, Checkbox, Icon, Text, Touchable } from '../../../ui';

interface WordsProps {
  name?: string;
  /** The pose that it is linked to. */
  poseName?: string;
  change: string;
  timing: string;
  fault: string | null;
}

interface StepRowProps extends WordsProps {
  stepId: number;
  number: number;
  playing: boolean;
  /** By itself, and not as part of a range. */
  selected: boolean;
  /** With null it has no box. */
  ticked: boolean | null;
  rowDp: number;
  onSelect(stepId: number | null): void;
  onTick(index: number): void;
}

export const StepRow = memo(function StepRow(props: StepRowProps) {
  const { stepId, number, playing, selected, ticked, rowDp, onSelect, onTick, ...words } = props;
  const isLit = selected || ticked === true;
  return (
    <View style={[styles.row, isLit && styles.selected, { height: rowDp }]}>
      <Touchable
        testID="step"
        selected={isLit}
        onPress={() => onSelect(selected ? null : stepId)}
        style={styles.main}
      >
        <Text mono color="muted" style={styles.number}>
          {number}
        </Text>
        <Words {...words} />
        {words.fault && <Icon icon={TriangleAlert} color="danger" />}
        {playing && <Icon filled icon={Play} color="trace" size={16} />}
      </Touchable>
      {ticked !== null && (
        <Checkbox
          hideLabel
          label={`Include step ${number}`}
          value={ticked}
          onChange={() => onTick(number - 1)}
        />
      )}
    </View>
  );
});

/** Apart, since an edit above a step changes only its number. */
const Words = memo(function Words({ name, poseName, change, timing, fault }: WordsProps) {
  const title = name || poseName;
  const detail = title ? `${timing} · ${(name && poseName) || change}` : timing;
  return (
    <View style={styles.words}>
      <View style={styles.title}>
        <Text variant={title ? 'strong' : 'body'} numberOfLines={1} style={styles.name}>
          {title || change}
        </Text>
        {poseName ? <Icon icon={Link2} color="trace" size={14} /> : null}
      </View>
      <Text variant="note" color={fault ? 'danger' : 'muted'} numberOfLines={1}>
        {fault ? asSentence(fault) : detail}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    paddingHorizontal: theme.space.md,
  },
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderLeftWidth: 4,
    borderBottomColor: theme.colors.rule,
    borderLeftColor: 'transparent',
    backgroundColor: theme.colors.surface,
  },
  selected: { borderLeftColor: theme.colors.trace, backgroundColor: theme.colors.traceWash },
  number: { minWidth: 20, textAlign: 'right' },
  words: { flex: 1, gap: 2 },
  title: { flexDirection: 'row', alignItems: 'center', gap: theme.space.sm },
  name: { flexShrink: 1 },
}));
