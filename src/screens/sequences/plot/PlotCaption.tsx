import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import type { Sequence } from '../../../core/model/sequence';
import { summarise } from '../../../core/sequences/analyse';
import { Row, Text } from '../../../ui';
import { usePlayback } from '../playback/useTransport';
import { formatTime } from '../sequenceWords';
import { usePlayhead } from './usePlayhead';

const TENTH_MS = 100;

export function PlotCaption(props: { sequence: Sequence; children: ReactNode }): ReactElement {
  const { id, steps } = props.sequence;
  const status = usePlayback(id, 'status');
  return (
    <Row style={styles.caption}>
      <Text variant="note" color={status && 'ink'} numberOfLines={1} style={styles.progress}>
        {status ? <Progress id={id} paused={status === 'paused'} /> : 'Tap a step to work on it'}
      </Text>
      <Text variant="note" mono>
        {status && <Elapsed id={id} />}
        {formatTime(summarise(steps).durationMs)}
      </Text>
      {props.children}
    </Row>
  );
}

function Progress({ id, paused }: { id: string; paused: boolean }): string {
  const step = (usePlayback(id, 'stepIndex') ?? 0) + 1;
  const pass = usePlayback(id, 'pass') ?? 1;
  return `${paused ? 'Paused at' : 'Playing'} step ${step}${pass > 1 ? `, pass ${pass}` : ''}`;
}

const Elapsed = ({ id }: { id: string }): string => `${formatTime(usePlayhead(id, TENTH_MS))} / `;

const styles = StyleSheet.create((theme) => ({
  caption: { paddingHorizontal: theme.space.md, minHeight: 28 },
  progress: { flex: 1 },
}));
