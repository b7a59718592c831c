import ChartSpline from 'lucide-react-native/icons/chart-spline';
import { useState, type ReactElement } from 'react';
import { Banner, Button, ConfirmDialog, EmptyState, IconButton, report, showToast } from '../../ui';
import { useAppNavigation } from '../navigation/routes';
import { useApi } from '../useApi';
import { countOf } from '../wording';

// What the step editor shows of a sequence's other view.

interface Keyed {
  id: string;
  keyCount: number;
}

function useOpenTimeline(id: string): () => void {
  const navigation = useAppNavigation();
  return () => navigation.replace('Timeline', { id });
}

export const TimelineButton = ({ id }: { id: string }): ReactElement => (
  <IconButton icon={ChartSpline} label="Timeline" onPress={useOpenTimeline(id)} />
);

export const KeysBanner = ({ id, keyCount }: Keyed): ReactElement => (
  <Banner
    message={`It also has ${countOf(keyCount, 'key')}. A joint with keys follows those, not the steps.`}
    action={{ label: 'Show', 'aria-label': 'Show the keys', onPress: useOpenTimeline(id) }}
  />
);

export function OnlyKeys({ id, keyCount }: Keyed): ReactElement {
  const { timeline, sequences } = useApi();
  const [isAsking, setAsking] = useState(false);

  async function convert(): Promise<void> {
    setAsking(false);
    if (!report(await timeline.turnIntoSteps(id))) return;
    showToast('The keys are now steps', { label: 'Undo', onPress: () => sequences.undo(id) });
  }

  return (
    <EmptyState
      icon={ChartSpline}
      title={`${countOf(keyCount, 'key')} on the timeline`}
      message="Each joint has its own timing there, so there are no steps."
    >
      <Button label="Turn into steps" onPress={() => setAsking(true)} />
      <Button variant="primary" label="Open the timeline" onPress={useOpenTimeline(id)} />
      <ConfirmDialog
        visible={isAsking}
        title="Turn the keys into steps?"
        message="Curves are cut into steps of 100 ms or more, and mixes become plain joint values. Undo brings the keys back."
        confirmLabel="Make steps"
        onConfirm={convert}
        onClose={() => setAsking(false)}
      />
    </EmptyState>
  );
}
