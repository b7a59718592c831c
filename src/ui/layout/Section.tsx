import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../basics/Text';

interface SectionProps {
  title?: string;
  /** A quiet button or two, opposite the title. */
  action?: ReactNode;
  note?: string;
  /** No padding or gaps, for rows that bring their own. */
  flush?: boolean;
  children: ReactNode;
}

/** A ruled band of the page under a silkscreen label. */
export function Section({ title, action, note, flush, children }: SectionProps): ReactElement {
  return (
    <View>
      <View style={[styles.heading, !title && !action && styles.untitled]}>
        {title ? (
          <Text variant="label" role="heading" aria-level={2} style={styles.title}>
            {title}
          </Text>
        ) : null}
        {action}
      </View>
      <View style={[styles.band, !flush && styles.padded]}>{children}</View>
      {note ? (
        <Text variant="note" style={styles.note}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: 44,
    paddingLeft: theme.space.lg,
    paddingRight: theme.space.xs,
  },
  untitled: { minHeight: theme.space.md },
  title: { flexGrow: 1, flexShrink: 1, paddingTop: theme.space.xs },
  band: {
    backgroundColor: theme.colors.surface,
    borderColor: theme.colors.rule,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderLeftWidth: { phone: 0, wide: 1 },
    borderRightWidth: { phone: 0, wide: 1 },
  },
  padded: {
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.md,
    gap: theme.space.md,
  },
  note: { paddingHorizontal: theme.space.lg, paddingTop: theme.space.sm },
}));
