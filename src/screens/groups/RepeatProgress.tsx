import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { GroupSlot } from '../../model/poses/group';
import { Button, Meter, showToast, Text } from '../../ui';
import { useApi, useTopic } from '../useApi';

const useProgress = (slot: GroupSlot) => useTopic('groups.repeats', (repeats) => repeats[slot]);

/** Beside Run and never in its place, or a late tap on End would start the repeat again. */
export function EndRepeat({ slot }: { slot: GroupSlot }): ReactElement | null {
  const { groups } = useApi();
  const { groupRun } = useTopic('app.settings');
  const progress = useProgress(slot);
  if (!progress) return null;
  const end = (): void => {
    void groups.endRepeat(slot);
    if (groupRun === 'pose') return;
    showToast("Repeat ended. The board's own program runs on, unless you tap Stop.");
  };
  return (
    <>
      <Text variant="note" mono color="trace">
        {progress.sentCount}/{progress.count}
      </Text>
      <Button label="End" aria-label={`End group ${slot}`} onPress={end} style={styles.end} />
    </>
  );
}

/** Lies on the card's lower edge, so that nothing moves when it appears. */
export function RepeatMeter({ slot }: { slot: GroupSlot }): ReactElement | null {
  const progress = useProgress(slot);
  if (!progress) return null;
  return (
    <View style={styles.edge}>
      <Meter fraction={progress.sentCount / progress.count} heightDp={3} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  end: { paddingHorizontal: theme.space.md },
  edge: { position: 'absolute', left: 0, right: 0, bottom: 0 },
}));
