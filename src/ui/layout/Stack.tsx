import { Children, type ReactElement, type ReactNode, type Ref } from 'react';
import { View, type FlexAlignType, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Theme } from '../theme/themes';

type Gap = keyof Theme['space'] | 'none';

interface StackProps extends ViewProps {
  gap?: Gap;
  /** Takes the free space of its parent, and lets long text inside it wrap. */
  fill?: boolean;
  padded?: boolean;
  ref?: Ref<View>;
}

export function Column({ gap = 'md', fill, padded, style, ...rest }: StackProps): ReactElement {
  return (
    <View
      {...rest}
      style={[styles.gap(gap), fill && styles.fill, padded && styles.padded, style]}
    />
  );
}

interface RowProps extends StackProps {
  wrap?: boolean;
  align?: FlexAlignType;
}

export function Row(props: RowProps): ReactElement {
  const { gap = 'sm', wrap, align = 'center', style, ...rest } = props;
  return <Column {...rest} gap={gap} style={[styles.row(align), wrap && styles.wrap, style]} />;
}

export const Divider = (): ReactElement => <View style={styles.divider} />;

/** Puts a divider between each two of its rows. */
export const Divided = ({ children }: { children: ReactElement[] }): ReactNode =>
  Children.map(children, (row, index) => (
    <>
      {index > 0 && <Divider />}
      {row}
    </>
  ));

const styles = StyleSheet.create((theme) => ({
  gap: (gap: Gap) => ({ gap: gap === 'none' ? 0 : theme.space[gap] }),
  fill: { flex: 1, minWidth: 0 },
  padded: { paddingHorizontal: theme.space.lg, paddingVertical: theme.space.md },
  row: (alignItems: FlexAlignType) => ({ flexDirection: 'row', alignItems }),
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: theme.colors.rule },
}));
