import ListPlus from 'lucide-react-native/icons/list-plus';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import type { NamedPose } from '../../model/poses/namedPose';
import { resolvePose, targetsOf } from '../../model/joints/wiring';
import {
  asSentence,
  Button,
  Divided,
  EmptyState,
  IconButton,
  report,
  Section,
  showError,
  Text,
} from '../../ui';
import { SHELF_ROW_DP, ShelfRow } from '../shelves/ShelfRow';
import { useAppNavigation } from '../navigation/routes';
import { useApi, useTopic, useTopicFor, useWiring } from '../useApi';
import { listChannels } from '../wording';
import { FoundPoses } from './FoundPoses';
import { describeUses } from './poseWords';

export function PoseList(): ReactElement {
  const { sequences } = useApi();
  const navigation = useAppNavigation();
  const hasPoses = useTopic('poses.all', (poses) => poses.length > 0);
  const capture = (): void => navigation.navigate('NewPose');

  async function makeSequence(): Promise<void> {
    const created = await sequences.create('Sequence');
    if (created.ok) navigation.navigate('Sequence', { id: created.value.id, addsPoses: true });
    else showError(created.reason);
  }

  if (!hasPoses) {
    return (
      <EmptyState
        icon={PersonStanding}
        title="No poses yet"
        message="A pose is a position with a name, such as Rest or Reach. Sequences are built from poses."
      >
        <Button variant="primary" icon={Plus} label="New pose" onPress={capture} />
      </EmptyState>
    );
  }

  const actions = (
    <>
      <Button variant="quiet" icon={ListPlus} label="Make a sequence" onPress={makeSequence} />
      <Button variant="quiet" icon={Plus} label="New" aria-label="New pose" onPress={capture} />
    </>
  );
  return (
    <Section flush action={actions}>
      <FoundPoses>{(shown) => <Rows poses={shown} />}</FoundPoses>
    </Section>
  );
}

function Rows({ poses }: { poses: NamedPose[] }): ReactElement {
  const { goTo } = useApi().poses;
  const navigation = useAppNavigation();
  const wiring = useWiring();
  const allUses = useTopicFor(
    'poses.uses',
    poses.map(({ id }) => id),
  );

  const rows = poses.map(({ id, name, values }) => {
    const uses = allUses?.find((one) => one.id === id)?.sequences ?? [];
    const allowed = resolvePose(wiring, values);
    const go = (
      <IconButton
        variant="secondary"
        icon={LocateFixed}
        label={`Go to ${name}`}
        disabled={!allowed.ok}
        onPress={() => goTo(id).then(report)}
      />
    );
    return (
      <ShelfRow
        key={id}
        name={name}
        trailing={go}
        onPress={() => navigation.navigate('Pose', { id })}
      >
        <Text variant="note">
          {asSentence(listChannels(targetsOf(values, wiring).map(({ channel }) => channel)))}
          {uses.length > 0 && ` · ${describeUses(uses)}`}
        </Text>
        {!allowed.ok && (
          <Text variant="note" color="danger">
            {asSentence(allowed.reason)}
          </Text>
        )}
      </ShelfRow>
    );
  });
  return <Divided rowDp={SHELF_ROW_DP}>{rows}</Divided>;
}
