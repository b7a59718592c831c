import type { ValueOf } from '../../client/types';
import { countOf } from '../wording';

type Uses = ValueOf<'poses.uses'>[number]['sequences'];

/** Such as "5 steps in 2 sequences". */
export function describeUses(uses: Uses): string {
  const stepCount = uses.reduce((sum, use) => sum + use.stepCount, 0);
  const where = uses.length === 1 ? uses[0]!.name : countOf(uses.length, 'sequence');
  return `${countOf(stepCount, 'step')} in ${where}`;
}
