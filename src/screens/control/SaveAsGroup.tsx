import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import type { GroupCard } from '../../core/groups/createGroups';
import { Button, Row, Section, showError, showToast } from '../../ui';
import { useCore } from '../useCore';

export function SaveAsGroup(): ReactElement {
  const { groups } = useCore();
  const cards = useAtomValue(groups.cardsAtom);

  function save({ slot, group }: GroupCard): void {
    const saved = groups.saveFromControl(slot);
    if (!saved.ok) return showError(saved.reason);
    const message = group ? `Saved over ${group.name}` : `Saved as group ${slot}`;
    showToast(message, { label: 'Undo', onPress: saved.value });
  }

  return (
    <Section title="Save enabled channels as">
      <Row wrap>
        {cards.map((card) => (
          <Button
            key={card.slot}
            grow
            label={`Group ${card.slot}`}
            aria-label={`Save as group ${card.slot}`}
            onPress={() => save(card)}
          />
        ))}
      </Row>
    </Section>
  );
}
