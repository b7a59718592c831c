import MoveVertical from 'lucide-react-native/icons/move-vertical';
import { memo } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '../../basics/Icon';
import { Text } from '../../basics/Text';
import { Row } from '../../layout/Stack';

/** Above a held slider: how fine the drag is, from 0 to 1, or how to make it finer. */
export const FinenessCue = memo(function FinenessCue({ fineness }: { fineness: number }) {
  const isFine = fineness > 0;
  const color = isFine ? 'onPad' : 'muted';
  const grade = fineness < 1 ? 'Fine' : 'Finest';
  return (
    <Row aria-hidden gap="xs" style={[styles.cue, isFine && styles.lit]}>
      <Icon icon={MoveVertical} color={color} size={12} />
      <Text variant="label" color={color} maxFontSizeMultiplier={1.3} style={styles.words}>
        {isFine ? grade : 'Away for fine'}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create((theme) => ({
  cue: {
    position: 'absolute',
    top: -11,
    alignSelf: 'center',
    paddingHorizontal: theme.space.xs,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: 2,
    borderColor: theme.colors.rule,
    backgroundColor: theme.colors.surface,
    pointerEvents: 'none',
  },
  lit: { borderColor: theme.colors.padEdge, backgroundColor: theme.colors.pad },
  words: { fontSize: 10, letterSpacing: 0.6 },
}));
