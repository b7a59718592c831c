import type { ReactElement } from 'react';
import { Button, Row, Text, useMaxFontScale } from '../../ui';
import { useApi, useTopic, useUndoable } from '../useApi';

const KEYS = { maxWidth: 280 };

export function SaveAsGroup(): ReactElement {
  const { groups } = useApi();
  const cards = useTopic('groups.cards');
  const offerUndo = useUndoable();

  async function save({ slot, group }: (typeof cards)[number]): Promise<void> {
    const message = group ? `Saved over ${group.name}` : `Saved as group ${slot}`;
    offerUndo(await groups.saveFromControl(slot), message);
  }

  return (
    <Row>
      <Text variant="note" color="ink" maxFontSizeMultiplier={useMaxFontScale()}>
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
