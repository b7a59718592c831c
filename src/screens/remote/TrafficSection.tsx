import type { ReactElement } from 'react';
import { Banner, Divider, Fold, Meter, Row, Section, Text } from '../../ui';
import { useTopic } from '../useApi';
import { useAppNavigation } from '../navigation/routes';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

export function TrafficSection(): ReactElement {
  const { rxCount, fwdCount, rejectCount, lastPeer } = useTopic('remote.traffic');
  return (
    <Section title="Datagrams">
      <Row wrap align="flex-start">
        <Figure label="Received" value={rxCount} />
        <Figure label="Forwarded" value={fwdCount} />
        <Figure label="Rejected" value={rejectCount} alarming={rejectCount > 0} />
      </Row>
      <Divider />
      <Row wrap>
        <Text variant="note">Last sender</Text>
        <Text mono={lastPeer !== null} selectable>
          {lastPeer ? `${lastPeer.host}:${lastPeer.port}` : 'None yet'}
        </Text>
      </Row>
    </Section>
  );
}

export function WireSection(): ReactElement {
  const { load, lagMs, replacedCount, isSaturated, isBehind } = useTopic('remote.wire');
  return (
    <Section flush>
      <Fold title="Serial wire" note="Its load, and how far the servos lag.">
        <Row wrap align="flex-start">
          <Figure label="Load" value={Math.round(load * 100)} unit="%" alarming={isSaturated} />
          <Figure label="Lag" value={lagMs} unit="ms" alarming={isBehind} />
          <Figure label="Replaced" value={replacedCount} />
        </Row>
        <Meter fraction={load} color={isSaturated ? 'warning' : 'trace'} />
        <Text variant="note">
          When moves come faster than the wire carries them, each channel's newest target replaces
          older ones.
        </Text>
      </Fold>
    </Section>
  );
}

export function TooSlowNotice(): ReactElement | null {
  const navigation = useAppNavigation();
  const { baud } = useTopic('app.settings');
  if (useTopic('remote.wire', (wire) => wire.outrunBaud) !== baud) return null;
  return (
    <Banner
      tone="warning"
      message={`${baud} baud is too slow for this stream. Set a higher baud rate on the board and here, or send less often.`}
      action={{
        label: 'Change',
        'aria-label': 'Change baud rate',
        onPress: () => navigation.navigate('Settings'),
      }}
    />
  );
}

interface FigureProps {
  label: string;
  value: number;
  unit?: string;
  /** Draws the eye to a number that should be low. */
  alarming?: boolean;
}

/** One of a row of live numbers. They share the row evenly, so none moves as another grows. */
function Figure({ label, value, unit, alarming }: FigureProps): ReactElement {
  const text = unit ? `${value} ${unit}` : String(value);
  return (
    <View accessible role="group" aria-label={`${label} ${text}`} style={styles.figure}>
      <Text variant="note">{label}</Text>
      <Text variant="title" mono color={alarming ? 'warning' : 'ink'}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((_, runtime) => ({
  figure: { flexGrow: 1, flexBasis: 88 * runtime.fontScale, gap: 2 },
}));
