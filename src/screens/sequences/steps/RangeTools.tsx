import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import type { Result } from '../../../support/result';
import { report, Row, showToast, Text, Tool, Touchable, useCover } from '../../../ui';
import { MIRROR_ICON, useMirroring } from '../../poses/mirroring';
import { useApi } from '../../useApi';
import { formatTime } from '../../wording';
import type { EditorProps, Selected } from '../editor/editorProps';
import { describeRange } from '../sequenceWords';
import { SelectDialog } from './rangeDialogs';

/** What only a range of steps has. */
export function RangeTools({
  selected,
  ...editor
}: EditorProps & { selected: Selected }): ReactElement {
  const { reverseSteps, mirrorSteps } = useApi().sequences;
  const [isSelecting, setSelecting] = useState(false);
  // On a phone a very long range takes seconds.
  const [isBusy, setBusy] = useState(false);

  async function follow(work: Promise<Result<unknown>>, done: string): Promise<void> {
    setBusy(true);
    if (report(await work)) showToast(`${describeRange(selected)} ${done}`);
    setBusy(false);
  }
  const mirroring = useMirroring(() => follow(mirrorSteps(editor.selection()), 'mirrored'));
  const reverse = () => follow(reverseSteps(editor.selection()), 'reversed');

  return (
    <Row ref={useCover()} gap="none">
      <Touchable onPress={() => setSelecting(true)} style={styles.range}>
        <Text variant="strong" color="trace" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {describeRange(selected)}
        </Text>
        <Text variant="note" maxFontSizeMultiplier={1.3}>
          {isBusy ? 'Working…' : formatTime(selected.durationMs)}
        </Text>
      </Touchable>
      <Tool icon={ArrowDownUp} label="Reverse" disabled={isBusy} onPress={reverse} />
      <Tool icon={MIRROR_ICON} label="Mirror" disabled={isBusy} onPress={mirroring.start} />
      {isSelecting && <SelectDialog {...editor} onClose={() => setSelecting(false)} />}
      {mirroring.dialog}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  range: {
    flex: 3,
    justifyContent: 'center',
    paddingLeft: theme.space.sm,
    borderRadius: theme.radius,
  },
}));
