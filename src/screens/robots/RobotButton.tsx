import Bot from 'lucide-react-native/icons/bot';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, Text, Touchable, useBreakpoint, useDialogOpen, useMaxFontScale } from '../../ui';
import { useOpenRobot, useShowRobots } from './useRobots';

const ONE_LINE_LETTERS = 10;

/** On the Connection bar: it names the open robot, and leads to the others. */
export function RobotButton(): ReactElement {
  const name = useOpenRobot('name');
  const showRobots = useShowRobots();
  const dialogOpen = useDialogOpen();
  // On a phone, a long name takes the icon's line too.
  const isLong = useBreakpoint() === 'phone' && name.length > ONE_LINE_LETTERS;
  return (
    <Touchable
      aria-label={`Robot: ${name}`}
      onPress={() => dialogOpen || showRobots()}
      style={styles.button}
    >
      {!isLong && <Icon icon={Bot} color="pad" />}
      <Text
        color={isLong ? 'pad' : 'silk'}
        numberOfLines={isLong ? 2 : 1}
        maxFontSizeMultiplier={useMaxFontScale()}
        style={styles.name}
      >
        {name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    flexDirection: { phone: 'column', tablet: 'row' },
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: theme.space.sm,
    // What the state, the connect button and Stop leave over.
    maxWidth: { phone: '20%', tablet: 200 },
    paddingHorizontal: { phone: 0, tablet: theme.space.md },
    borderRadius: theme.radius,
  },
  name: {
    flexShrink: 1,
    maxWidth: '100%',
    fontWeight: '600',
    textAlign: 'center',
    fontSize: { phone: 11, tablet: 15 },
  },
}));
