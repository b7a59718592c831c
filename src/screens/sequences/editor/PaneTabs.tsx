import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text, Touchable } from '../../../ui';

export type PaneName = 'steps' | 'pose';

interface PaneTabsProps {
  pane: PaneName;
  stepCount: number;
  trailing: ReactNode;
  onChange(pane: PaneName): void;
}

export function PaneTabs({ pane, stepCount, trailing, onChange }: PaneTabsProps): ReactElement {
  const tab = (name: PaneName, label: string): ReactElement => (
    <Touchable
      role="tab"
      aria-selected={name === pane}
      onPress={() => onChange(name)}
      style={[styles.tab, name === pane && styles.lit]}
    >
      <Text variant="strong" color={name === pane ? 'ink' : 'muted'}>
        {label}
      </Text>
    </Touchable>
  );
  return (
    <View style={styles.band}>
      <View role="tablist" style={styles.tabs}>
        {tab('pose', 'Pose')}
        {tab('steps', `Steps (${stepCount})`)}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  band: {
    flexDirection: 'row',
    paddingRight: theme.space.xs,
    borderBottomWidth: 1,
    borderColor: theme.colors.rule,
    backgroundColor: theme.colors.surface,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderColor: theme.colors.surface,
  },
  lit: { borderColor: theme.colors.pad },
}));
