import type { ReactElement } from 'react';
import type { NamedPose } from '../../model/poses/namedPose';
import { targetsOf } from '../../model/joints/wiring';
import { Button, Divider, Fold, Gradually, ListRow, report, Row, Section } from '../../ui';
import { CHANNEL_ROW_DP, ChannelRow } from '../control/ChannelRow';
import { LiveSwitch } from '../control/MoveControls';
import { useDrawing } from '../drawing/useDrawing';
import { PosePins } from '../groups/PosePins';
import { useAppNavigation, type RouteProps } from '../navigation/routes';
import { Gone, StackScreen } from '../navigation/StackScreen';
import { ServoTools } from '../servos/ServoTools';
import { useApi, useTopic, useTopicFor, useUndoable, useWiring } from '../useApi';
import { countOf } from '../wording';
import { PoseActions } from './PoseActions';
import { describeUses } from './poseWords';

const TIGHT = { paddingHorizontal: 8 };

export function PoseScreen({ route }: RouteProps<'Pose'>): ReactElement {
  const pose = useTopic('poses.all', (all) => all.find(({ id }) => id === route.params.id));
  if (pose) return <Opened pose={pose} />;
  return (
    <StackScreen title="Pose">
      <Gone noun="pose" />
    </StackScreen>
  );
}

function Opened({ pose }: { pose: NamedPose }): ReactElement {
  const { id, name, values } = pose;
  const { poses } = useApi();
  const navigation = useAppNavigation();
  const showUndoable = useUndoable();
  const wiring = useWiring();
  const targets = targetsOf(values, wiring);
  const uses = useTopicFor('poses.uses', [id])?.[0]?.sequences ?? [];

  async function update(): Promise<void> {
    const followers = uses.length > 0 ? `, and ${describeUses(uses)}` : '';
    showUndoable(await poses.update(id), `Updated "${name}"${followers}`);
  }

  const footer = (
    <Row wrap>
      <LiveSwitch />
      <Button grow label="Go to" onPress={() => poses.goTo(id).then(report)} style={TIGHT} />
      <Button grow variant="primary" label="Update" onPress={update} style={TIGHT} />
    </Row>
  );
  return (
    <StackScreen
      title={name}
      actions={<PoseActions pose={pose} />}
      {...useDrawing()}
      footer={footer}
    >
      <Section flush title="Teach it again" note="Tap Go to, adjust the sliders, then tap Update.">
        <ServoTools />
        <Gradually rowDp={CHANNEL_ROW_DP}>
          {targets
            .flatMap(({ channel }) => wiring.channels.get(channel) ?? [])
            .map((wired) => (
              <ChannelRow key={wired.joint.channel} wired={wired} roomy={false} />
            ))}
        </Gradually>
      </Section>
      <Section flush>
        <Fold title="As it is saved">
          <PosePins members={targets} />
        </Fold>
        <Divider />
        <Fold flush title="Used in" note={uses.length > 0 ? describeUses(uses) : 'No sequence yet'}>
          {uses.length === 0 && <ListRow title="In a sequence, tap Add poses." />}
          {uses.map((use) => (
            <ListRow
              key={use.id}
              leadsOn
              title={use.name}
              note={countOf(use.stepCount, 'step')}
              onPress={() =>
                navigation.navigate('Sequence', { id: use.id, stepId: use.firstStepId })
              }
            />
          ))}
        </Fold>
      </Section>
    </StackScreen>
  );
}
