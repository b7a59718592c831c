import Send from 'lucide-react-native/icons/send-horizontal';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button, Column, report, Row, Switch, Text, useIsOnSide } from '../../ui';
import { useApi, useConnected, useTopic, useWiring } from '../useApi';
import { LiveTime } from './LiveTime';
import { MAX_FONT_SCALE, TimeSlider } from './TimeSlider';

/** On a narrower phone, the icon would push the buttons to a line of their own. */
const ICON_FROM_WIDTH_DP = 360;

export function MoveControls(): ReactElement {
  return (
    <Column gap="xs">
      <MoveTime />
      <Row wrap gap="none">
        <LiveSwitch />
        <MoveButtons />
      </Row>
    </Column>
  );
}

export function MoveButtons(): ReactElement {
  const { control } = useApi();
  const connected = useConnected();
  const { width } = useWindowDimensions();
  const isNarrow = useIsOnSide() || width < ICON_FROM_WIDTH_DP;
  const homing = useTopic('control.homing');
  return (
    <Row style={styles.buttons}>
      <Button
        label={homing ? 'Homing…' : 'Home all'}
        disabled={!connected || homing}
        onPress={() => control.homeAll().then(report)}
        style={styles.button}
      />
      <Button
        variant="primary"
        icon={isNarrow ? undefined : Send}
        label="Send all"
        disabled={!connected}
        onPress={() => control.sendAll().then(report)}
        style={styles.button}
      />
    </Row>
  );
}

export function LiveSwitch(): ReactElement {
  const live = useTopic('control.moves', (moves) => moves.live);
  return (
    <Row gap="none">
      <Switch label="Live" value={live} onChange={useApi().control.setLive} />
      <LiveTime />
    </Row>
  );
}

export function MoveTime(): ReactElement {
  const timeMs = useTopic('control.moves', (moves) => moves.timeMs);
  return (
    <TimeSlider timeMs={timeMs} onChange={useApi().control.setTimeMs}>
      <Speed />
    </TimeSlider>
  );
}

function Speed(): ReactElement {
  const { unit, scale } = useWiring();
  const perMs = useTopic('control.moves', (moves) => moves.speedPerMs);
  return (
    <Text variant="note" mono maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {unit === 'board'
        ? `${perMs.toFixed(perMs < 10 ? 2 : 1)} ${scale.symbol}/ms`
        : `${Math.round(1000 * perMs)} ${unit === 'degrees' ? '°' : '%'}/s`}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  buttons: { flexGrow: 1, flexShrink: 1, alignItems: 'stretch' },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: theme.space.sm },
}));
