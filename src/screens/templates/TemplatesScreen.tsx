import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { cycleOf } from '../../model/gaits/cycle';
import { TEMPLATE_NAMES, TEMPLATES, type TemplateName } from '../../model/templates';
import { unchanging } from '../../support/changing';
import { Column, Text, Touchable, useBreakpoint } from '../../ui';
import { Backdrop } from '../drawing/Backdrop';
import { Linkage } from '../drawing/Linkage';
import { StackScreen } from '../navigation/StackScreen';
import { TemplateDialog } from './TemplateDialog';

export function TemplatesScreen(): ReactElement {
  const [chosen, choose] = useState<TemplateName | null>(null);
  return (
    <StackScreen title="Templates">
      <View style={styles.grid}>
        {TEMPLATE_NAMES.map((name) => (
          <Tile key={name} name={name} onChoose={choose} />
        ))}
      </View>
      <Text variant="note" style={styles.note}>
        A template makes a new robot with named joints, cautious limits and some moves to start
        from. Your other robots stay as they are.
      </Text>
      {chosen && <TemplateDialog name={chosen} onClose={() => choose(null)} />}
    </StackScreen>
  );
}

const Tile = memo(function Tile({
  name,
  onChoose,
}: {
  name: TemplateName;
  onChoose(name: TemplateName): void;
}) {
  const { title, joints, figure, walker } = TEMPLATES[name];
  const [standing] = useState(() => {
    const [angles = {}] = walker ? cycleOf(walker.legs, walker.gait, 'stand') : [];
    return unchanging({ angles });
  });
  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={`${title}, ${joints.length} servos`}
        onPress={() => onChoose(name)}
        style={styles.tile}
      >
        <Backdrop heightDp={useBreakpoint() === 'phone' ? 112 : 136}>
          <Linkage figure={figure} stance={standing} label={title} />
        </Backdrop>
        <Column gap="none" style={styles.words}>
          <Text variant="strong" maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          <Text variant="note">{joints.length} servos</Text>
        </Column>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: theme.space.sm },
  cell: { width: { phone: '50%', tablet: '25%' }, padding: theme.space.xs },
  tile: {
    flexGrow: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: theme.radius,
    borderColor: theme.colors.rule,
    backgroundColor: theme.colors.surface,
  },
  words: { paddingHorizontal: theme.space.md, paddingVertical: theme.space.sm },
  note: { paddingHorizontal: theme.space.lg },
}));
