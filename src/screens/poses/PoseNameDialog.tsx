import type { ReactElement } from 'react';
import { NameDialog, type NameDialogProps } from '../forms/NameDialog';

const FIELD = { label: 'Pose name', placeholder: 'Rest, Reach, Grip…' };

export const PoseNameDialog = (
  props: Omit<NameDialogProps, 'field' | 'confirmLabel'>,
): ReactElement => <NameDialog {...props} field={FIELD} confirmLabel="Save" />;
