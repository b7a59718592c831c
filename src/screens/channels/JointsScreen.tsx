import { memo, useState, type ReactElement } from 'react';
import { nameOfJoint, type Joint } from '../../model/joints/joint';
import { SHOWN_UNITS, type ShownUnit } from '../../model/joints/scale';
import { listedChannels, type Wiring } from '../../model/joints/wiring';
import { Button, Checkbox, Choice, Column, Divided, ListRow, report, Row, Section } from '../../ui';
import { useAppNavigation } from '../navigation/routes';
import { StackScreen } from '../navigation/StackScreen';
import { useApi, useTopic, useWiring } from '../useApi';
import { countOf } from '../wording';
import { setupScaleOf } from './setupDraft';
import { SeveralDialog } from './SeveralDialog';

const UNIT_NOTES: Record<ShownUnit, string> = {
  board: 'Before trim and direction.',
  degrees: "By each joint's angles. A wheel shows percent of its speed.",
  percent: "From each joint's minimum to its maximum.",
};

function describe(wiring: Wiring, joint: Joint): string {
  const { show, label } = setupScaleOf(wiring, joint);
  const parts = [
    joint.name && `Channel ${joint.channel}`,
    `${show(joint.minUs)} to ${label(joint.maxUs)}`,
    joint.trimUs !== 0 && 'trimmed',
    joint.reversed && 'reversed',
    joint.continuous && 'wheel',
    joint.mirrors !== null && 'mirror',
    joint.hidden && 'hidden',
  ];
  return parts.filter(Boolean).join(' · ');
}

const JointLink = memo(function JointLink({ wiring, joint }: { wiring: Wiring; joint: Joint }) {
  const navigation = useAppNavigation();
  return (
    <Column fill>
      <ListRow
        leadsOn
        title={nameOfJoint(joint)}
        note={describe(wiring, joint)}
        onPress={() => navigation.navigate('ChannelSetup', { channel: joint.channel })}
      />
    </Column>
  );
});

export function JointsScreen(): ReactElement {
  const api = useApi();
  const wiring = useWiring();
  const stranded = useTopic('joints.stranded');
  const onBoard = listedChannels(wiring).map(({ own }) => own.joint);
  const [ids, setIds] = useState<number[]>([]);
  const [isSettingUp, setSettingUp] = useState(false);
  const all = [...onBoard, ...stranded].sort((a, b) => a.channel - b.channel);
  const selected = all.filter(({ id }) => ids.includes(id));
  const isAnySelected = selected.length > 0;

  const rowOf = (joint: Joint): ReactElement => (
    <Row key={joint.id} gap="none">
      <Checkbox
        hideLabel
        label={`Select ${nameOfJoint(joint)}`}
        value={ids.includes(joint.id)}
        onChange={(on) => setIds(on ? [...ids, joint.id] : ids.filter((id) => id !== joint.id))}
      />
      <JointLink {...{ wiring, joint }} />
    </Row>
  );

  const footer = (
    <Row wrap>
      <Button
        grow
        label={isAnySelected ? 'Select none' : 'Select all'}
        onPress={() =>
          setIds(isAnySelected ? [] : all.filter(({ hidden }) => !hidden).map(({ id }) => id))
        }
      />
      <Button
        grow
        variant="primary"
        label={isAnySelected ? `Set up ${countOf(selected.length, 'joint')}` : 'Set up several'}
        disabled={!isAnySelected}
        onPress={() => setSettingUp(true)}
      />
    </Row>
  );

  return (
    <StackScreen title="Joints" footer={footer}>
      <Section>
        <Choice
          label="Show positions in"
          note={`${UNIT_NOTES[wiring.unit]} Lines keep the wire's own values.`}
          options={SHOWN_UNITS.map((value) => ({
            value,
            label: (value === 'board' ? wiring.scale.name : value).replace(/^./, (first) =>
              first.toUpperCase(),
            ),
          }))}
          value={wiring.unit}
          onChange={(unit) => api.app.choose({ unit }).then(report)}
        />
      </Section>
      {stranded.length > 0 && (
        <Section
          flush
          title="Not on this board"
          note="Give each a channel that the board has, and its motion goes with it."
        >
          <Divided>{stranded.map(rowOf)}</Divided>
        </Section>
      )}
      <Section flush title="On this board">
        <Divided>{onBoard.map(rowOf)}</Divided>
      </Section>
      {isSettingUp && <SeveralDialog joints={selected} onClose={() => setSettingUp(false)} />}
    </StackScreen>
  );
}
