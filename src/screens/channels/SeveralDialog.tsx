import type { ReactElement } from 'react';
import { anglesOver } from '../../model/joints/angle';
import type { Joint } from '../../model/joints/joint';
import type { Wiring } from '../../model/joints/wiring';
import { Choice, Row, Text, type ChoiceOption } from '../../ui';
import { DraftNumber } from '../forms/DraftNumber';
import { FormDialog } from '../forms/FormDialog';
import { numberIn, useForm } from '../forms/useForm';
import { useApi, useUndoable, useWiring } from '../useApi';
import { countOf } from '../wording';
import { SPAN_OPTIONS } from './AnglesSection';
import { setupOf, type Setup, type SetupDraft } from './setupDraft';

const KEEP = 'keep';
const KEEP_OPTION = { value: KEEP, label: 'Keep' } as const;

type Switched = 'reversed' | 'continuous' | 'hidden';
type Numbered = 'minUs' | 'homeUs' | 'maxUs' | 'speedCapUsPerS' | 'channel';
type Draft = Record<Switched, boolean | typeof KEEP> &
  Record<Numbered, string> & { spanDegrees: number | typeof KEEP };

const KEEP_ALL: Draft = {
  minUs: '',
  homeUs: '',
  maxUs: '',
  speedCapUsPerS: '',
  channel: '',
  spanDegrees: KEEP,
  reversed: KEEP,
  continuous: KEEP,
  hidden: KEEP,
};

const without = (fields: object, unwanted: string): object =>
  Object.fromEntries(
    Object.entries(fields).filter(([, value]) => String(value).trim() !== unwanted),
  );

function setupsOf(wiring: Wiring, joints: readonly Joint[], draft: Draft): Setup[] {
  const { spanDegrees, reversed, continuous, hidden, ...texts } = draft;
  const angleScale = spanDegrees === KEEP ? KEEP : anglesOver(spanDegrees);
  const set = without({ angleScale, reversed, continuous, hidden }, KEEP);
  const typed: SetupDraft['typed'] = without(texts, '');
  if (numberIn(texts.speedCapUsPerS) === 0) typed.speedCapUsPerS = '';
  return joints.map((joint, index) => {
    const channel = typed.channel && String(numberIn(typed.channel) + index);
    return setupOf(wiring, joint, { set, typed: { ...typed, channel } });
  });
}

/** Changes what is filled in on all of these joints, and leaves the rest of each as it is. */
export function SeveralDialog({
  joints,
  onClose,
}: {
  joints: readonly Joint[];
  onClose(): void;
}): ReactElement {
  const api = useApi();
  const wiring = useWiring();
  const offerUndo = useUndoable();
  const form = useForm(KEEP_ALL, (draft) =>
    Object.assign({}, ...setupsOf(wiring, joints, draft).map(({ faults }) => faults)),
  );
  const counted = countOf(joints.length, 'joint');
  const inDegrees = wiring.unit === 'degrees';

  async function save(): Promise<boolean> {
    if (!form.edited) return true;
    const changed = setupsOf(wiring, joints, form.draft).map(({ joint }) => joint);
    return offerUndo(await api.joints.change(changed), `Set up ${counted}`);
  }

  const number = (key: Numbered, label: string, note?: string): ReactElement => (
    <DraftNumber
      {...{ label, note }}
      placeholder="Keep"
      keyboardType="numeric"
      {...form.field(key)}
    />
  );
  const choice = (
    key: Switched | 'spanDegrees',
    label: string,
    options: ChoiceOption<number | boolean>[],
  ): ReactElement => (
    <Choice<Draft[typeof key]>
      label={label}
      options={[KEEP_OPTION, ...options]}
      value={form.draft[key]}
      onChange={(value) => form.update({ [key]: value })}
    />
  );
  const either = (key: Switched, label: string, no: string, yes: string): ReactElement =>
    choice(key, label, [
      { value: false, label: no },
      { value: true, label: yes },
    ]);

  return (
    <FormDialog title={`Set up ${counted}`} {...{ form, onClose }} onConfirm={save}>
      <Text variant="note">
        Only what you fill in changes. Numbers are in {inDegrees && "degrees, and a wheel's in "}
        {wiring.scale.name}.
      </Text>
      <Row wrap align="flex-start">
        {number('minUs', 'Minimum')}
        {number('homeUs', 'Home')}
        {number('maxUs', 'Maximum')}
      </Row>
      <Row wrap align="flex-start">
        {number('speedCapUsPerS', 'Speed cap, a second', '0 removes it.')}
        {number('channel', 'First channel', 'The rest follow in order.')}
      </Row>
      {choice('spanDegrees', 'Full travel', SPAN_OPTIONS)}
      {either('reversed', 'Direction', 'Normal', 'Reversed')}
      {wiring.scale.noun === 'pulse' && either('continuous', 'Rotation', 'Limited', 'Continuous')}
      {either('hidden', 'On Control', 'Shown', 'Hidden')}
    </FormDialog>
  );
}
