import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import {
  controlName,
  isAxis,
  type AxisId,
  type GaitsJob,
  type Job,
} from '../../../model/drive/controls';
import {
  Button,
  Choice,
  ChoiceDialog,
  Column,
  ListRow,
  report,
  Section,
  type ChoiceOption,
} from '../../../ui';
import { useAppNavigation, type RouteProps } from '../../navigation/routes';
import { StackScreen } from '../../navigation/StackScreen';
import { useApi, useTopic } from '../../useApi';
import { keyOfJob, useJobs, waysOf } from '../jobs';
import { FeelSection } from './FeelSection';
import { SourcesSection } from './SourcesSection';

const NOTHING = { value: '', label: 'Nothing' };
const PLAYS = [
  { value: false, label: 'Once' },
  { value: true, label: 'While held' },
];

/** Each change is kept at once, so that it can be tried with a gamepad in the other hand. */
export function ControlSetupScreen({ route }: RouteProps<'ControlSetup'>): ReactElement {
  const { id } = route.params;
  const { drive } = useApi();
  const navigation = useAppNavigation();
  const control = useTopic('drive.controls')[id];
  const offers = useJobs().offersFor(id);
  const { job } = control;
  const setJob = (next: Job | null): void =>
    void drive
      .change(id, { job: next, ...(next?.kind === 'gaits' && { springs: true }) })
      .then(report);
  const newMix = (): void => navigation.navigate('Mix', { id: null, forControl: id });

  return (
    <StackScreen title={controlName(id)}>
      {id !== 'stop' && (
        <Section
          flush
          title="What it does"
          action={
            isAxis(id) && <Button variant="quiet" icon={Plus} label="New mix" onPress={newMix} />
          }
        >
          <PickerRow
            label={isAxis(id) ? 'Drives' : 'Starts'}
            options={offers.map((offer) => ({ ...offer, value: keyOfJob(offer.job) }))}
            value={job && keyOfJob(job)}
            onChange={(key) =>
              setJob(offers.find((offer) => keyOfJob(offer.job) === key)?.job ?? null)
            }
          />
          {job?.kind === 'gaits' && isAxis(id) && <GaitRows id={id} job={job} onChange={setJob} />}
          {job?.kind === 'sequence' && (
            <Column padded>
              <Choice
                label="Plays"
                options={PLAYS}
                value={job.whileHeld}
                onChange={(whileHeld) => setJob({ ...job, whileHeld })}
              />
            </Column>
          )}
        </Section>
      )}
      {job && isAxis(id) && <FeelSection control={control} />}
      <SourcesSection control={control} />
    </StackScreen>
  );
}

function GaitRows(props: { id: AxisId; job: GaitsJob; onChange(job: Job): void }): ReactElement[] {
  const { id, job, onChange } = props;
  const options = useJobs().sequences.map(({ id, name }) => ({ value: id, label: name }));
  const labels = { ...waysOf(id), stand: 'Ends in' };
  return (['high', 'low', 'stand'] as const).map((way) => (
    <PickerRow
      key={way}
      label={labels[way]}
      options={options}
      value={job[way]}
      onChange={(sequenceId) => onChange({ ...job, [way]: sequenceId })}
    />
  ));
}

interface PickerRowProps {
  label: string;
  options: ChoiceOption<string>[];
  value: string | null;
  onChange(value: string | null): void;
}

function PickerRow({ label, options, value, onChange }: PickerRowProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value) ?? NOTHING;
  return (
    <>
      <ListRow leadsOn title={`${label}: ${chosen.label}`} onPress={() => setOpen(true)} />
      <ChoiceDialog
        visible={isOpen}
        label={label}
        options={[NOTHING, ...options]}
        value={chosen.value}
        onChange={(picked) => picked === value || onChange(picked || null)}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
