import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import type { GroupCard } from '../../engine/library/createGroups';
import { Button, Row, showError, showToast, Text } from '../../ui';
import { useEngine } from '../useEngine';
import { MAX_FONT_SCALE } from './TimeSlider';

const KEYS = { maxWidth: 280 };

export function SaveAsGroup(): ReactElement {
  const { groups } = useEngine();
  const cards = useAtomValue(groups.cardsAtom);

  function save({ slot, group }: GroupCard): void {
    const saved = groups.saveFromControl(slot);
    if (!saved.ok) return showError(saved.reason);
    const message = group ? `Saved over ${group.name}` : `Saved as group ${slot}`;
    showToast(message, { label: 'Undo', onPress: saved.value });
  }

  return (
    <Row>
      <Text variant="note" color="ink" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        Save as group
      </Text>
      <Row fill style={KEYS}>
        {cards.map((card) => (
          <Button
            key={card.slot}
            grow
            label={String(card.slot)}
            aria-label={`Save as group ${card.slot}`}
            onPress={() => save(card)}
          />
        ))}
      </Row>
    </Row>
  );
}
