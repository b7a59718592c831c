import Settings2 from 'lucide-react-native/icons/settings-2';
import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button, IconButton, useSize } from '../../ui';
import { RobotDrawing } from '../drawing/RobotDrawing';
import { useFigure } from '../drawing/useFigure';
import { useAppNavigation } from '../navigation/routes';
import { Gauges } from './Gauges';

const TALL_DP = 220;

/** What the controls are doing to the robot, and the way to their set-up. */
export const Stage = memo(function Stage() {
  const navigation = useAppNavigation();
  const [{ height }, onLayout] = useSize();
  const isTall = height >= TALL_DP;
  const isDrawn = useFigure() !== null;
  const setUp = {
    icon: Settings2,
    color: 'silk',
    onPress: () => navigation.navigate('DriveSetup'),
  } as const;
  return (
    <View onLayout={onLayout} style={styles.stage}>
      <View style={[styles.view, !isDrawn && (isTall ? styles.below : styles.beside)]}>
        {isDrawn ? <RobotDrawing /> : <Gauges />}
      </View>
      <View style={styles.corner}>
        {isTall ? (
          <Button {...setUp} variant="quiet" label="Set up" aria-label="Set up Drive" />
        ) : (
          <IconButton {...setUp} label="Set up Drive" />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: theme.colors.mask },
  view: { flex: 1 },
  below: { marginTop: theme.target },
  beside: { marginLeft: theme.target - theme.space.lg },
  corner: { position: 'absolute', top: 0, left: 0 },
}));
