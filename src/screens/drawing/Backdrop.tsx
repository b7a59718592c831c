import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** What a drawing stands on. With no height it takes the free room of its parent. */
export const Backdrop = ({
  heightDp,
  children,
}: {
  heightDp?: number;
  children: ReactNode;
}): ReactElement => (
  <View style={[styles.backdrop, heightDp ? { height: heightDp } : styles.fill]}>{children}</View>
);

const styles = StyleSheet.create((theme) => ({
  backdrop: { overflow: 'hidden', backgroundColor: theme.colors.mask },
  fill: { flex: 1 },
}));
