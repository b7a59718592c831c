import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Row, Text } from '../../../ui';
import { useTopicFor } from '../../useApi';
import { formatTime } from '../../wording';
import type { EditorProps } from '../editor/editorProps';
import { useRun } from '../playback/useTransport';

const TENTH_MS = 100;
const NOTE = { variant: 'note', maxFontSizeMultiplier: 1.3 } as const;

type PlotCaptionProps = Pick<EditorProps, 'sequence'> & { children: ReactNode };

export function PlotCaption({ sequence, children }: PlotCaptionProps): ReactElement {
  const { id, durationMs, selected } = sequence;
  const progress = useRun(id, ({ status, stepIndex, pass }) => {
    const doing = status === 'paused' ? 'Paused at' : 'Playing';
    return `${doing} step ${stepIndex + 1}${pass > 1 ? `, pass ${pass}` : ''}`;
  });
  const atRest = selected
    ? `Step ${selected.index + 1} starts at ${formatTime(selected.startMs)}`
    : 'Tap a step to work on it';
  return (
    <Row style={styles.caption}>
      <Text {...NOTE} color={progress ? 'ink' : 'muted'} numberOfLines={1} style={styles.progress}>
        {progress ?? atRest}
      </Text>
      <Text {...NOTE} mono>
        {progress && <Elapsed id={id} />}
        {formatTime(durationMs)}
      </Text>
      {children}
    </Row>
  );
}

const Elapsed = ({ id }: { id: string }): string =>
  `${formatTime(useTopicFor('sequences.playheadMs', { id, everyMs: TENTH_MS }) ?? 0)} / `;

const styles = StyleSheet.create((theme) => ({
  caption: { paddingHorizontal: theme.space.md, minHeight: 28 },
  progress: { flex: 1 },
}));
