import Send from 'lucide-react-native/icons/send-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Button, Column, report, Row, Switch, Text } from '../../ui';
import { useApi, useConnected, useTopic, useWiring } from '../useApi';
import { MAX_FONT_SCALE, TimeSlider } from './TimeSlider';

export function MoveControls(): ReactElement {
  return (
    <Column gap="xs">
      <MoveTime />
      <Row wrap>
        <LiveSwitch />
        <MoveButtons />
      </Row>
    </Column>
  );
}

export function MoveButtons(): ReactElement {
  const { control } = useApi();
  const connected = useConnected();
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
        icon={Send}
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
  return <Switch label="Live" value={live} onChange={useApi().control.setLive} />;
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
  const { usPerUnit, symbol } = useWiring().scale;
  const perMs = useTopic('control.moves', (moves) => moves.speedUsPerMs) / usPerUnit;
  return (
    <Text variant="note" mono maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {`${perMs.toFixed(perMs < 10 ? 2 : 1)} ${symbol}/ms`}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  buttons: { flexGrow: 1, flexShrink: 1, alignItems: 'stretch' },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: theme.space.sm },
}));
