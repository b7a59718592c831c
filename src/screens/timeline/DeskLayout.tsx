import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { NoticeArea } from '../../ui';
import { Board } from './Board';
import type { DeskProps } from './desk';
import { PoseStage } from './PoseStage';

const SIDE_DP = { least: 296, most: 400 };

/** The robot, the lanes and the tools, which are its children: stacked, or on a wide screen in two columns. */
export function DeskLayout(
  props: DeskProps & { notices?: ReactNode; children: ReactNode },
): ReactElement {
  const { desk, opened, notices, children } = props;
  const { width, height } = useWindowDimensions();
  const isAcross = width > height && width >= 2 * SIDE_DP.least - 32;
  const sideDp = Math.max(SIDE_DP.least, Math.min(SIDE_DP.most, width * 0.3));
  return (
    <View style={[styles.desk, isAcross && styles.across]}>
      {!isAcross && <PoseStage id={desk.id} widthDp={width} fills={false} />}
      <NoticeArea notices={notices}>
        <Board {...{ desk, opened }} />
      </NoticeArea>
      <View style={isAcross ? styles.side(sideDp) : styles.foot}>
        {isAcross && <PoseStage id={desk.id} widthDp={sideDp} fills />}
        <View style={styles.tools}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create(({ colors, space }) => ({
  desk: { flex: 1 },
  across: { flexDirection: 'row' },
  side: (width: number) => ({ width, borderLeftWidth: 1, borderColor: colors.rule }),
  foot: { maxHeight: '50%' },
  tools: {
    flexShrink: 1,
    gap: space.xs,
    padding: space.xs,
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
}));
