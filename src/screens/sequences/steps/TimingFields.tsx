import type { ReactElement } from 'react';
import { EASINGS } from '../../../model/sequences/sequence';
import { Choice, Row } from '../../../ui';
import { DraftNumber } from '../../forms/DraftNumber';
import type { Form } from '../../forms/useForm';
import { EASING_LABELS } from '../sequenceWords';
import type { TimingDraft } from './stepDraft';

const EASING_OPTIONS = EASINGS.map((value) => ({ value, label: EASING_LABELS[value] }));

export const TimingFields = ({ form }: { form: Form<TimingDraft> }): ReactElement => (
  <>
    <Row wrap align="flex-start">
      <DraftNumber label="Move time, ms" {...form.field('moveMs')} />
      <DraftNumber label="Then hold, ms" {...form.field('holdMs')} />
    </Row>
    <Choice
      label="Easing"
      options={EASING_OPTIONS}
      value={form.draft.easing}
      onChange={(easing) => form.update({ easing })}
    />
  </>
);
