import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, type Glyph } from '../basics/Icon';
import { Text } from '../basics/Text';
import { useIsShort } from '../theme/useBreakpoint';
import { Row } from './Stack';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  error?: string | null;
  /** What to do next. */
  message?: string;
  /** Buttons that do it. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  error,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.empty}>
      {!useIsShort() && (
        <View style={styles.ring}>
          <Icon icon={icon} color="trace" size={24} />
        </View>
      )}
      <Text variant="strong" style={styles.words}>
        {title}
      </Text>
      {error ? (
        <Text role="alert" aria-live="polite" color="danger" style={styles.words}>
          {error}
        </Text>
      ) : null}
      {message ? (
        <Text color="muted" style={styles.words}>
          {message}
        </Text>
      ) : null}
      <Row wrap style={styles.actions}>
        {children}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.space.sm,
    padding: theme.space.lg,
  },
  ring: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: theme.space.xs,
    borderRadius: 28,
    borderWidth: 4,
    borderColor: theme.colors.pad,
  },
  words: { width: '100%', maxWidth: 400, textAlign: 'center' },
  actions: { justifyContent: 'center', maxWidth: '100%', marginTop: theme.space.sm },
}));
