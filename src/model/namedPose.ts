import * as v from 'valibot';
import { shortText } from '../support/check';
import { PoseSchema } from './pose';
import { SEQUENCE_NAME_LENGTH } from './sequence';

export const PoseNameSchema = v.pipe(
  shortText('name', SEQUENCE_NAME_LENGTH),
  v.trim(),
  v.nonEmpty('a pose needs a name'),
);

/** A pose in a robot's library. */
export const NamedPoseSchema = v.object({
  id: v.string(),
  name: PoseNameSchema,
  values: v.pipe(
    PoseSchema,
    v.check((values) => Object.keys(values).length > 0, 'a pose needs at least one channel'),
  ),
  createdAt: v.number(),
});
export type NamedPose = v.InferOutput<typeof NamedPoseSchema>;
