import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { LANE_DP } from '../../model/timeline/view';

/** A row of the timeline: its head, and beside that as much width as the view has. */
export const LaneFrame = ({
  head,
  children,
}: {
  head: ReactNode;
  children: ReactNode;
}): ReactElement => (
  <View style={frameStyles.row}>
    <View style={frameStyles.heads}>{head}</View>
    <View style={frameStyles.content}>{children}</View>
  </View>
);

export const frameStyles = StyleSheet.create((theme, { fontScale }) => ({
  row: { height: LANE_DP, flexDirection: 'row' },
  heads: {
    width: { phone: 104 * Math.min(fontScale, 1.25), tablet: 144 },
    borderRightWidth: 1,
    borderColor: theme.colors.maskRule,
  },
  content: { flex: 1, overflow: 'hidden' },
}));
