import { useState, type ReactElement } from 'react';
import { nameOfJoint, type Joint } from '../../model/joints/joint';
import { guessPairings, pairs, type Pairing } from '../../model/poses/symmetry';
import { steerableChannels } from '../../model/joints/wiring';
import { Checkbox, ChoiceDialog, Column, ListRow, report, Text } from '../../ui';
import { FormDialog } from '../forms/FormDialog';
import { useApi, useTopic, useWiring } from '../useApi';

const STAYS = 'Stays as it is';
const SWINGS = 'Swings to the other side';

interface PairingsDialogProps {
  confirmLabel: string;
  onSaved?(): void;
  onClose(): void;
}

export function PairingsDialog({
  confirmLabel,
  onSaved,
  onClose,
}: PairingsDialogProps): ReactElement {
  const { poses } = useApi();
  const wiring = useWiring();
  const joints = steerableChannels(wiring).map(({ joint }) => joint);
  const stored = useTopic('poses.pairings');
  const [edited, setEdited] = useState<Pairing[] | null>(null);
  const [asked, setAsked] = useState<Joint | null>(null);
  const pairings = edited ?? (stored.length > 0 ? [...stored] : guessPairings(joints));
  const pairingOf = (id: number) => pairings.find((one) => pairs(one, id));

  function partnerOf(id: number): number | null {
    const pairing = pairingOf(id);
    return pairing?.id === id ? pairing.partner : (pairing?.id ?? null);
  }

  function pair(id: number, partner: number | null, flips = partner === id): void {
    const others = pairings.filter((one) => !pairs(one, id) && !pairs(one, partner ?? id));
    setEdited(partner === null ? others : [...others, { id, partner, flips }]);
  }

  async function save(): Promise<boolean> {
    const isSaved = report(await poses.pair(pairings));
    if (isSaved) onSaved?.();
    return isSaved;
  }

  function renderRow(joint: Joint, index: number): ReactElement | null {
    const partner = partnerOf(joint.id);
    // A pair has one row.
    if (joints.slice(0, index).some(({ id }) => id === partner)) return null;
    const other = partner === null || partner === joint.id ? null : wiring.jointOf(partner);
    const alone = partner === null ? STAYS : SWINGS;
    return (
      <ListRow
        key={joint.id}
        title={nameOfJoint(joint)}
        note={other ? `Trades with ${nameOfJoint(other)}` : alone}
        leadsOn={!other}
        onPress={() => setAsked(joint)}
        trailing={
          other && (
            <Checkbox
              label="Opposite"
              aria-label={`${nameOfJoint(joint)} opposite`}
              value={pairingOf(joint.id)!.flips}
              onChange={(flips) => pair(joint.id, other.id, flips)}
            />
          )
        }
      />
    );
  }

  const optionsFor = ({ id }: Joint) => [
    { value: null, label: STAYS, note: 'Such as a jaw, or a nod.' },
    { value: id, label: SWINGS, note: "Such as a pan, or an arm's base." },
    ...joints
      .filter((other) => other.id !== id)
      .map((other) => ({ value: other.id, label: `Trades with ${nameOfJoint(other)}` })),
  ];

  return (
    <>
      <FormDialog
        flush
        title="Left and right"
        form={{ edited: edited !== null }}
        {...{ confirmLabel, onClose }}
        onConfirm={save}
      >
        <Column padded>
          <Text variant="note">
            Tap a joint to say what it does in a mirror. Angles count from each joint's home. Tick
            Opposite if a pair's sliders go opposite ways for the same movement.
          </Text>
        </Column>
        {joints.map(renderRow)}
      </FormDialog>
      {asked && (
        <ChoiceDialog
          label={nameOfJoint(asked)}
          options={optionsFor(asked)}
          value={partnerOf(asked.id)}
          onChange={(partner) => pair(asked.id, partner)}
          onClose={() => setAsked(null)}
        />
      )}
    </>
  );
}
