import { useAtomValue } from 'jotai';
import Brackets from 'lucide-react-native/icons/brackets';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Spline from 'lucide-react-native/icons/spline';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { EASES } from '../../../model/timeline/ease';
import { KEY_EASINGS, momentOf } from '../../../model/timeline/keyEdits';
import { ChoiceDialog, report, Row, showToast, Tool } from '../../../ui';
import { EASING_LABELS } from '../../sequences/sequenceWords';
import { useApi, useTopic } from '../../useApi';
import { countOf } from '../../wording';
import { get, isRange, set, type DeskProps } from '../desk';
import { snapped } from '../views';
import { KeyDialog, RangeDialog } from './dialogs';

const EASING_OPTIONS = KEY_EASINGS.map((value) =>
  value === 'smooth'
    ? { value, label: 'Smooth', note: 'Flows through the key with no corner.' }
    : { value, label: EASING_LABELS[value] },
);

export function EditTools({ desk, opened }: DeskProps): ReactElement {
  const { timeline, sequences } = useApi();
  const [lane, span] = [useAtomValue(desk.lane), useAtomValue(desk.span)];
  const drawn = useAtomValue(desk.selected);
  const selected = span && drawn;
  const keyCount = selected?.keyCount ?? 0;
  const copiedLanes = useTopic('timeline.copiedLanes');
  const [open, setOpen] = useState<'edit' | 'ease' | null>(null);
  const close = (): void => setOpen(null);
  const hasRange = isRange(span && { ...span });

  async function atPlayhead(act: (atMs: number) => unknown): Promise<void> {
    const paused = await timeline.pause(desk.id);
    if (paused.ok) act(paused.value);
  }

  function markRange(fromMs: number): void {
    desk.reveal(fromMs);
    const view = get(desk.view)!;
    set(desk.span, { fromMs, toMs: snapped(view, fromMs + view.spanMs / 4) });
  }

  async function copy(): Promise<void> {
    const copied = await timeline.copy(desk.id, { ...span!, lane });
    if (copied.ok) showToast(`Copied ${countOf(copied.value, 'key')}. Paste goes to the playhead`);
    report(copied);
  }

  async function paste(atMs: number): Promise<void> {
    const isPasted = await desk.change((mayConvert) =>
      timeline.paste(desk.id, lane, atMs, mayConvert),
    );
    if (isPasted) set(desk.lane, copiedLanes.length > 1 ? null : (lane ?? copiedLanes[0]!));
  }

  async function remove(): Promise<void> {
    if (!(await desk.edit({ kind: 'remove' }))) return;
    showToast(`Deleted ${countOf(keyCount, 'key')}`, {
      label: 'Undo',
      onPress: () => sequences.undo(desk.id),
    });
  }

  const sole = !hasRange && selected?.first;
  const traits = opened.lanes.find((one) => one.lane === lane);
  return (
    <Row gap="none">
      {hasRange || (sole && traits) ? (
        <Tool
          icon={Pencil}
          label="Edit"
          aria-label={hasRange ? 'Edit range' : 'Edit key'}
          onPress={() => setOpen('edit')}
        />
      ) : (
        <Tool
          icon={CirclePlus}
          label="Add"
          aria-label="Add key"
          disabled={lane === null}
          onPress={() => atPlayhead((atMs) => desk.edit({ kind: 'add' }, momentOf(atMs)))}
        />
      )}
      <Tool icon={Spline} label="Ease" disabled={keyCount === 0} onPress={() => setOpen('ease')} />
      <Tool
        icon={Brackets}
        label="Range"
        selected={hasRange}
        onPress={() => (hasRange ? set(desk.span, null) : atPlayhead(markRange))}
      />
      <Tool icon={Copy} label="Copy" disabled={keyCount === 0} onPress={copy} />
      <Tool
        icon={ClipboardPaste}
        label="Paste"
        disabled={copiedLanes.length === 0}
        onPress={() => atPlayhead(paste)}
      />
      <Tool icon={Trash} label="Delete" disabled={keyCount === 0} onPress={remove} />
      {open === 'edit' && span && hasRange && <RangeDialog {...{ desk, span }} onClose={close} />}
      {open === 'edit' && sole && traits && (
        <KeyDialog
          desk={desk}
          lane={traits}
          saved={sole}
          roomMs={selected.roomMs}
          onClose={close}
        />
      )}
      <ChoiceDialog
        visible={open === 'ease'}
        label="Ease"
        note="How the joint gets to each selected key from the one before."
        options={EASING_OPTIONS}
        value={
          KEY_EASINGS.find(
            (one) => sole && one !== 'smooth' && `${EASES[one]}` === `${sole.ease}`,
          ) ?? null
        }
        onChange={(easing) => desk.edit({ kind: 'ease', easing })}
        onClose={close}
      />
    </Row>
  );
}
