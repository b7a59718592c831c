import { useAtomValue } from 'jotai';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { Sheet } from '../../../api/timeline';
import type { Wiring } from '../../../model/joints/wiring';
import { Button, Column, IconButton, Row, showToast, Text } from '../../../ui';
import { useApi, useWiring } from '../../useApi';
import { countOf } from '../../wording';
import { isRange, set, type DeskProps, type Lane } from '../desk';
import { formatClock } from '../views';
import { laneScaleOf } from './laneScale';

const EMPTY = ['Give each joint its own timing', 'Tap a lane twice to add its first key.'];

function describe(lane: Lane | undefined, selected: Sheet['selected'], wiring: Wiring): string[] {
  if (selected && isRange({ ...selected })) {
    const times = `${formatClock(selected.fromMs)}-${formatClock(selected.toMs)}`;
    return [`${lane?.name ?? 'All lanes'}: ${countOf(selected.keyCount, 'key')}`, times];
  }
  if (!lane) return ['Tap a lane or a key', 'Tap a name to arm it for a take.'];
  if (!selected?.first)
    return [lane.name, lane.followsSteps ? 'Drawn from the steps.' : 'Tap twice to add a key.'];
  const { atMs, value } = selected.first;
  return [lane.name, `${laneScaleOf(lane.lane, wiring).label(value)} at ${formatClock(atMs)}`];
}

/** Says what is selected, and leads to the next key or the next place that is too fast. */
export function Caption({ desk, opened }: DeskProps): ReactElement {
  const { findKey, findTooFast, cue } = useApi().timeline;
  const [selected, tooFastCount] = [useAtomValue(desk.selected), useAtomValue(desk.tooFastCount)];
  const current = useAtomValue(desk.lane);
  const lane = opened.lanes.find((one) => one.lane === current);
  const words = describe(lane, selected, useWiring());
  const [title, note] = opened.isEmpty && !lane && !selected ? EMPTY : words;

  async function goToKey(way: -1 | 1): Promise<void> {
    const found = await findKey(desk.id, current!, way);
    if (found.ok && found.value !== null) desk.selectKey(current!, found.value);
  }

  async function goToTooFast(): Promise<void> {
    const found = await findTooFast(desk.id);
    if (!found.ok || !found.value) return;
    const { fromMs, cause, beatMs } = found.value;
    const name = opened.lanes.find((one) => one.lane === found.value?.lane)?.name;
    set(desk.lane, found.value.lane);
    set(desk.span, null);
    void cue(desk.id, fromMs);
    showToast(
      cause === 'joint'
        ? `${name} cannot turn this fast, so it will arrive late`
        : `The board takes a move every ${beatMs} ms, so it cannot follow ${name} here`,
    );
  }

  return (
    <Row gap="none" style={LINE}>
      <Column fill gap="none" testID="selection">
        <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text variant="note" mono={!!selected?.first} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {note}
        </Text>
      </Column>
      {tooFastCount > 0 && (
        <Button
          variant="quiet"
          color="danger"
          icon={TriangleAlert}
          label={tooFastCount > 99 ? '99+' : String(tooFastCount)}
          aria-label={`Too fast in ${countOf(tooFastCount, 'place')}: show the next`}
          onPress={goToTooFast}
          style={TIGHT}
        />
      )}
      {lane && <IconButton icon={ChevronLeft} label="Previous key" onPress={() => goToKey(-1)} />}
      {lane && <IconButton icon={ChevronRight} label="Next key" onPress={() => goToKey(1)} />}
    </Row>
  );
}

const LINE = { height: 48, paddingLeft: 8 };
const TIGHT = { gap: 4, paddingHorizontal: 4 };
