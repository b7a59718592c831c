import Bot from 'lucide-react-native/icons/bot';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, Text, Touchable, useDialogOpen } from '../../ui';
import { useOpenRobot, useShowRobots } from './useRobots';

/** On the Connection bar: it names the open robot, and leads to the others. */
export function RobotButton(): ReactElement {
  const name = useOpenRobot('name');
  const showRobots = useShowRobots();
  const dialogOpen = useDialogOpen();
  return (
    <Touchable
      aria-label={`Robot: ${name}`}
      onPress={() => dialogOpen || showRobots()}
      style={styles.button}
    >
      <Icon icon={Bot} color="pad" />
      <Text color="silk" numberOfLines={1} maxFontSizeMultiplier={1.15} style={styles.name}>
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
    maxWidth: { phone: '19.5%', tablet: 200 },
    paddingHorizontal: { phone: 2, tablet: theme.space.md },
    borderRadius: theme.radius,
  },
  name: { flexShrink: 1, maxWidth: '100%', fontWeight: '600', fontSize: { phone: 12, tablet: 15 } },
}));
