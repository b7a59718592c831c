import { useAtomValue } from 'jotai';
import SkipBack from 'lucide-react-native/icons/skip-back';
import { memo } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import type { Sequence } from '../../../model/sequence';
import { findStepFaults } from '../../../engine/library/sequences/faults';
import { IconButton, Row, Tag, Text, Touchable } from '../../../ui';
import { useConnected } from '../../connection/useConnected';
import { useAppNavigation } from '../../navigation/routes';
import { useEngine } from '../../useEngine';
import { countOf } from '../../wording';
import { playButton } from '../playback/playButton';
import { usePlayback, useTransport } from '../playback/useTransport';
import { describeSteps } from '../sequenceWords';

export const SequenceRow = memo(function SequenceRow({ sequence }: { sequence: Sequence }) {
  const { id, name, steps } = sequence;
  const { joints, player, takes } = useEngine();
  const navigation = useAppNavigation();
  const transport = useTransport(id);
  const { status } = transport;
  const { icon, label } = playButton(transport);
  const connected = useConnected();
  const excluded = findStepFaults(steps, useAtomValue(joints.wiringAtom)).size;
  const endedAt = useAtomValue(player.faultsAtom)[id];
  const slowed = Boolean(usePlayback(id, 'slowedBy'));
  const recording = useAtomValue(takes.stateAtom)?.sequenceId === id;

  return (
    <Row gap="xs" style={styles.row}>
      <Touchable onPress={() => navigation.navigate('Sequence', { id })} style={styles.words}>
        <Row wrap>
          <Text variant="strong" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          {status && <Tag label={status === 'playing' ? 'Playing' : 'Paused'} color="trace" />}
          {transport.passes === Infinity && <Tag label="Loop" />}
          {transport.speed !== 1 && <Tag label={`${transport.speed}×`} />}
          {slowed && <Tag label="Slowed" color="warning" />}
          {recording && <Tag label="Recording" color="danger" />}
        </Row>
        <Text variant="note">{describeSteps(steps)}</Text>
        {excluded > 0 && (
          <Text variant="note" color="danger">
            Cannot play: the set-up excludes {countOf(excluded, 'step')}
          </Text>
        )}
        {endedAt && (
          <Text variant="note" color="warning">
            Ended early at {endedAt}
          </Text>
        )}
      </Touchable>
      {status && <IconButton icon={SkipBack} label={`End ${name}`} onPress={transport.end} />}
      <IconButton
        icon={icon}
        label={`${label} ${name}`}
        variant={status ? 'primary' : 'secondary'}
        disabled={!connected || steps.length === 0 || excluded > 0}
        onPress={transport.playOrPause}
      />
    </Row>
  );
});

const styles = StyleSheet.create((theme) => ({
  row: {
    paddingRight: theme.space.md,
    _web: { contentVisibility: 'auto', containIntrinsicHeight: 'auto 64px' },
  },
  words: {
    flex: 1,
    gap: 2,
    paddingLeft: theme.space.lg,
    paddingVertical: theme.space.md,
  },
  name: { flexShrink: 1 },
}));
