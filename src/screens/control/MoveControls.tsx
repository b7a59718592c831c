import { useAtomValue } from 'jotai';
import Send from 'lucide-react-native/icons/send-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Button, Column, report, Row, Switch, Text } from '../../ui';
import { useConnected } from '../connection/useConnected';
import { useEngine } from '../useEngine';
import { MAX_FONT_SCALE, TimeSlider } from './TimeSlider';

export function MoveControls(): ReactElement {
  const { control } = useEngine();
  const connected = useConnected();
  const homing = useAtomValue(control.homingAtom);
  return (
    <Column gap="xs">
      <MoveTime />
      <Row wrap>
        <Switch label="Live" value={useAtomValue(control.liveAtom)} onChange={control.setLive} />
        <Row style={styles.buttons}>
          <Button
            label={homing ? 'Homing…' : 'Home all'}
            disabled={!connected || homing}
            onPress={() => report(control.homeAll())}
            style={styles.button}
          />
          <Button
            variant="primary"
            icon={Send}
            label="Send all"
            disabled={!connected}
            onPress={() => report(control.sendAll())}
            style={styles.button}
          />
        </Row>
      </Row>
    </Column>
  );
}

function MoveTime(): ReactElement {
  const { control } = useEngine();
  const timeMs = useAtomValue(control.timeMsAtom);
  return (
    <TimeSlider timeMs={timeMs} onChange={control.setTimeMs}>
      <Speed />
    </TimeSlider>
  );
}

const formatSpeed = (usPerMs: number): string => `${usPerMs.toFixed(usPerMs < 10 ? 2 : 1)} µs/ms`;

function Speed(): ReactElement {
  const text = formatSpeed(useAtomValue(useEngine().control.speedUsPerMsAtom));
  return (
    <Text variant="note" mono maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  buttons: { flexGrow: 1, flexShrink: 1, alignItems: 'stretch' },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: theme.space.sm },
}));
