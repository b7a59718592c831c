import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

export interface DockProps {
  /** The drawing and the tools then share a column at the right, and leave the content its height. */
  isSplit?: boolean;
  /** Otherwise stays above the content. */
  drawing?: ReactNode;
  /** Otherwise stay below the content. */
  tools?: ReactNode;
  toolsStyle: StyleProp<ViewStyle>;
  leastColumnDp?: number;
  children: ReactNode;
}

/** Content, with what stays in view while it scrolls. Turning the phone loses no state of it. */
export function Dock(props: DockProps): ReactElement {
  const { isSplit, drawing, tools, toolsStyle, leastColumnDp = 248, children } = props;
  return (
    <View style={[styles.fill, isSplit && styles.across]}>
      {!isSplit && drawing}
      <View style={styles.fill}>{children}</View>
      {tools || (isSplit && drawing) ? (
        <View style={isSplit ? styles.column(leastColumnDp, !!drawing) : styles.foot}>
          {isSplit && drawing}
          {tools ? (
            <ScrollView keyboardShouldPersistTaps="always" style={SNUG}>
              <View style={toolsStyle}>{tools}</View>
            </ScrollView>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

const SNUG = { flexGrow: 0 };

const styles = StyleSheet.create(({ colors }) => ({
  fill: { flex: 1 },
  across: { flexDirection: 'row' },
  foot: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  column: (minWidth: number, isDrawn: boolean) => ({
    width: '38%',
    minWidth,
    maxWidth: isDrawn ? 480 : 340,
    borderLeftWidth: 1,
    borderColor: isDrawn ? colors.mask : colors.rule,
    backgroundColor: colors.surface,
  }),
}));
