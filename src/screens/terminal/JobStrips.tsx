import FileUp from 'lucide-react-native/icons/file-up';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ValueOf } from '../../client/types';
import { Banner, Button, Icon, Meter, Row, Text } from '../../ui';
import { useApi, useTopic } from '../useApi';

type Job = ValueOf<'terminal.jobs'>[number];

/** What is being sent over time. All the repeats share a strip, so that they cannot crowd out the log. */
export function JobStrips(): ReactElement {
  const { terminal } = useApi();
  const jobs = useTopic('terminal.jobs');
  const outcome = useTopic('terminal.outcome');
  return (
    <>
      {outcome && (
        <Banner
          tone={outcome.isFailure ? 'danger' : 'info'}
          message={outcome.message}
          onDismiss={() => void terminal.dismissOutcome()}
        />
      )}
      <Strip jobs={jobs.filter(({ kind }) => kind !== 'repeat')} />
      <Strip jobs={jobs.filter(({ kind }) => kind === 'repeat')} />
    </>
  );
}

function Strip({ jobs }: { jobs: Job[] }): ReactElement | null {
  const { terminal } = useApi();
  const waitFor = useTopic('app.settings', ({ pace }) => pace.waitFor);
  if (!jobs[0]) return null;
  const { kind, sentShare, isWaiting } = jobs[0];
  const isRepeat = kind === 'repeat';
  const doing = `${isRepeat ? 'Repeating' : 'Sending'} ${jobs.map(({ title }) => title).join(', ')}`;
  return (
    <View style={styles.strip}>
      <Row gap="md" style={styles.row}>
        <Icon icon={isRepeat ? Repeat : FileUp} color="trace" />
        <View style={styles.words}>
          <Text variant="note" color="ink" numberOfLines={1}>
            {doing}
          </Text>
          {!isRepeat && (
            <Text variant="note" mono numberOfLines={1}>
              {`${Math.floor(100 * sentShare)}%${isWaiting ? `, waiting for a ${waitFor}` : ''}`}
            </Text>
          )}
        </View>
        <Button
          variant="quiet"
          label="Cancel"
          aria-label={isRepeat ? 'Cancel repeating' : 'Cancel sending'}
          onPress={() => jobs.forEach(({ id }) => void terminal.cancel(id))}
        />
      </Row>
      {!isRepeat && <Meter fraction={sentShare} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  strip: { backgroundColor: theme.colors.traceWash },
  row: { paddingLeft: theme.space.lg, paddingRight: theme.space.xs },
  words: { flex: 1 },
}));
