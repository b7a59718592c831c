import * as v from 'valibot';
import { nameSchemaOf } from '../names';
import { PoseSchema } from './pose';

/** A pose in a robot's library. */
export const NamedPoseSchema = v.object({
  id: v.string(),
  name: nameSchemaOf('pose'),
  values: v.pipe(
    PoseSchema,
    v.check((values) => Object.keys(values).length > 0, 'a pose needs at least one channel'),
  ),
  createdAt: v.number(),
});
export type NamedPose = v.InferOutput<typeof NamedPoseSchema>;
