import type { ReactElement } from 'react';
import {
  AXIS_IDS,
  BUTTON_IDS,
  controlName,
  type Control,
  type ControlId,
} from '../../../model/drive/controls';
import { sourcesOf } from '../../../model/drive/sources';
import { ListRow, Section } from '../../../ui';
import { useAppNavigation } from '../../navigation/routes';
import { StackScreen } from '../../navigation/StackScreen';
import { useTopic } from '../../useApi';
import { useJobs } from '../jobs';
import { MixList } from './MixList';

function mannerOf({ job, mode, springs, inverted }: Control): string {
  if (job?.kind === 'sequence' && job.whileHeld) return ', while held';
  if (job?.kind !== 'joint' && job?.kind !== 'mix') return '';
  const manner = mode === 'rate' ? 'by rate' : springs ? 'springs back' : 'stays';
  return `, ${manner}${inverted ? ', inverted' : ''}`;
}

export function DriveSetupScreen(): ReactElement {
  const navigation = useAppNavigation();
  const controls = useTopic('drive.controls');
  const { nameOf } = useJobs();

  function noteOf(control: Control): string {
    if (control.id === 'stop')
      return sourcesOf(control)
        .map(({ name }) => name)
        .join(', ');
    return nameOf(control) === null ? 'Not set up' : nameOf(control) + mannerOf(control);
  }

  const row = (id: ControlId): ReactElement => (
    <ListRow
      key={id}
      leadsOn
      title={controlName(id)}
      note={noteOf(controls[id])}

      onPress={() => navigation.navigate('ControlSetup', { id })}
    />
  );
  return (
    <StackScreen title="Set up Drive">
      <Section flush title="Pads and faders">
        {AXIS_IDS.map(row)}
      </Section>
      <MixList />
      <Section
        flush
        title="Buttons"
        note="A gamepad works these controls on every screen, and a keyboard on the Drive tab."
      >
        {BUTTON_IDS.map(row)}
        {row('stop')}
      </Section>
    </StackScreen>
  );
}
