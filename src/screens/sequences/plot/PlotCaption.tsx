import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Row, Text } from '../../../ui';
import type { EditorProps } from '../editor/useSelection';
import { usePlayback } from '../playback/useTransport';
import { formatTime } from '../sequenceWords';
import { usePlayhead } from './usePlayhead';

const TENTH_MS = 100;
const COMPACT = { maxFontSizeMultiplier: 1.3 };

export function PlotCaption(props: EditorProps & { children: ReactNode }): ReactElement {
  const { id, steps } = props.sequence;
  const status = usePlayback(id, 'status');
  const { index } = props.selection;
  const { durationMs } = steps;
  const atRest =
    index === null
      ? 'Tap a step to work on it'
      : `Step ${index + 1} starts at ${formatTime(steps.startMsOf(index))}`;
  return (
    <Row style={styles.caption}>
      <Text
        variant="note"
        color={status && 'ink'}
        numberOfLines={1}
        {...COMPACT}
        style={styles.progress}
      >
        {status ? <Progress id={id} paused={status === 'paused'} /> : atRest}
      </Text>
      <Text variant="note" mono {...COMPACT}>
        {status && <Elapsed id={id} />}
        {formatTime(durationMs)}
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
