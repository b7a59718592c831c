import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { NoticeArea, useIsOnSide, useSize } from '../../../ui';
import { Backdrop } from '../../drawing/Backdrop';
import { RobotDrawing } from '../../drawing/RobotDrawing';
import { useTemplate } from '../../drawing/useFigure';
import { Board, CountIn } from '../Board';
import type { DeskProps } from '../desk';
import { Clock } from '../Ruler';

/** For the ruler, the sound and one lane. */
const BOARD_DP = { width: 300, height: 146 };
const LEAST_ROBOT_DP = 72;

/** What the pads leave room for: the robot that is being performed and, if they fit, its lanes. */
export function PadStage(props: DeskProps): ReactElement {
  const [{ width, height }, onLayout] = useSize();
  const isAcross = width >= 2 * BOARD_DP.width;
  const isTall = width >= BOARD_DP.width && height >= BOARD_DP.height + LEAST_ROBOT_DP;

  // On its side the stage is too small to share, so they go in the title bar.
  const hasBanners = !useIsOnSide();

  const board = <Board {...props} />;
  if (useTemplate() === null) return <NoticeArea hasBanners={hasBanners}>{board}</NoticeArea>;
  return (
    <View onLayout={onLayout} style={styles.fill}>
      <NoticeArea mayFill hasBanners={hasBanners}>
        <View style={[styles.fill, (isAcross || !isTall) && styles.across]}>
          <Backdrop>
            <RobotDrawing />
          </Backdrop>
          {isAcross || isTall ? (
            <View style={isAcross ? styles.beside : styles.below}>{board}</View>
          ) : (
            <>
              <View style={styles.clock}>
                <Clock {...props} disabled />
              </View>
              <CountIn id={props.desk.id} />
            </>
          )}
        </View>
      </NoticeArea>
    </View>
  );
}

const styles = StyleSheet.create(({ colors, space }) => ({
  fill: { flex: 1 },
  across: { flexDirection: 'row-reverse' },
  beside: { flex: 2 },
  below: { height: BOARD_DP.height, flexShrink: 1 },
  clock: { paddingLeft: space.sm, backgroundColor: colors.mask },
}));
