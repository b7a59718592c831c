import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, type Glyph } from '../basics/Icon';
import { Text } from '../basics/Text';
import type { ColorName } from '../theme/themes';
import { Touchable } from './Touchable';

interface ToolProps {
  icon: Glyph;
  label: string;
  'aria-label'?: string;
  /** The main action of its bar. */
  primary?: boolean;
  color?: ColorName;
  selected?: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** An icon over its word. Six fit across a phone. */
export function Tool(props: ToolProps): ReactElement {
  const { icon, label, primary, selected, color: ownColor = 'ink', ...rest } = props;
  const restingColor = selected ? 'trace' : ownColor;
  const color = primary ? 'onPad' : restingColor;
  return (
    <Touchable
      takesSecondFinger
      {...rest}
      selected={selected}
      style={[styles.tool, primary && styles.primary, selected && styles.selected]}
    >
      <Icon icon={icon} color={color} />
      <Text color={color} numberOfLines={1} maxFontSizeMultiplier={1.25} style={styles.word}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  tool: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: theme.radius,
  },
  primary: { flex: 2, backgroundColor: theme.colors.pad },
  selected: { backgroundColor: theme.colors.traceWash },
  word: { fontSize: 12 },
}));
