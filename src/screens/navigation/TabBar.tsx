import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Layers from 'lucide-react-native/icons/layers';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import Wifi from 'lucide-react-native/icons/wifi';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import {
  Icon,
  Text,
  Touchable,
  useBrowserBack,
  useIsOnSide,
  useKeyboardOpen,
  useMaxFontScale,
  type Glyph,
} from '../../ui';
import type { TabParams } from './routes';

const ICONS: Record<keyof TabParams, Glyph> = {
  Control: SlidersHorizontal,
  Groups: Layers,
  Drive: Gamepad2,
  Terminal: SquareTerminal,
  Remote: Wifi,
};

type Props = BottomTabBarProps & { isRail: boolean };

export function TabBar({ state, navigation, isRail }: Props): ReactElement | null {
  useBrowserBack(() => navigation.goBack(), state.index > 0);
  if (useKeyboardOpen() && !isRail) return null;
  return (
    <View role="tablist" style={isRail ? styles.rail : styles.bar}>
      {state.routeNames.map((name, index) => (
        <Tab key={name} {...{ name, navigation, isRail }} selected={index === state.index} />
      ))}
    </View>
  );
}

type TabProps = Pick<Props, 'navigation' | 'isRail'> & { name: string; selected: boolean };

const Tab = memo(function Tab({ name, selected, navigation, isRail }: TabProps) {
  const maxScale = useMaxFontScale(290);
  const inBar = useIsOnSide() ? styles.lowTab : styles.barTab;
  const color = selected ? 'pad' : 'silkMuted';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      onPress={() => navigation.navigate(name)}
      style={[styles.tab, isRail ? styles.railTab : inBar, selected && styles.lit]}
    >
      <Icon icon={ICONS[name as keyof TabParams]} color={color} />
      <Text variant="note" color={color} numberOfLines={1} maxFontSizeMultiplier={maxScale}>
        {name}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create((theme) => ({
  bar: { flexDirection: 'row', backgroundColor: theme.colors.mask },
  rail: { minWidth: 88, paddingTop: theme.space.sm, backgroundColor: theme.colors.mask },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 2, borderColor: theme.colors.mask },
  barTab: { flex: 1, minHeight: 56, borderTopWidth: 3 },
  lowTab: { flex: 1, flexDirection: 'row', gap: theme.space.sm, borderTopWidth: 3 },
  railTab: { minHeight: 72, paddingHorizontal: theme.space.sm, borderLeftWidth: 3 },
  lit: { borderColor: theme.colors.pad },
}));
