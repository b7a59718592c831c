import isEqual from 'fast-deep-equal';
import type { Joint } from '../../model/joints/joint';
import type { Scale } from '../../model/joints/scale';
import type { TextFieldProps } from '../../ui';
import { useForm, type Form } from '../forms/useForm';
import { useTopic, useWiring } from '../useApi';
import {
  findMirrorFault,
  NO_CHANGE,
  setupOf,
  setupScaleOf,
  type SetupDraft,
  type Typed,
} from './setupDraft';

export interface SetupForm extends Pick<Form<SetupDraft>, 'edited' | 'faults' | 'validate'> {
  /** As it would be saved. */
  joint: Joint;
  scale: Scale;
  set(patch: Partial<Joint>): void;
  field(key: Typed): Omit<TextFieldProps, 'label'>;
  /** Shows what is stored again. */
  reset(): void;
}

export function useSetupForm(stored: Joint): SetupForm {
  const wiring = useWiring();
  const { joints } = useTopic('joints.wiring');
  const { draft, faults, update, validate } = useForm(NO_CHANGE, (changes) => {
    const changed = setupOf(wiring, stored, changes);
    return { ...changed.faults, mirrors: findMirrorFault(wiring, joints, changed.joint) };
  });
  const { joint, texts, faults: unread } = setupOf(wiring, stored, draft);
  const scale = setupScaleOf(wiring, joint);
  return {
    joint,
    scale,
    faults,
    validate,
    edited: !isEqual(joint, stored) || Object.keys(unread).length > 0,
    set: (patch) =>
      update(({ set, typed }) => ({
        set: { ...set, ...patch },
        typed: Object.fromEntries(Object.entries(typed).filter(([key]) => !(key in patch))),
      })),
    field: (key) => ({
      value: texts[key],
      error: faults[key],
      keyboardType: key === 'trimUs' || scale.fineStep < 1 ? 'numeric' : 'number-pad',
      onChangeText: (text) => update(({ typed }) => ({ typed: { ...typed, [key]: text } })),
    }),
    reset: () => update(NO_CHANGE),
  };
}
