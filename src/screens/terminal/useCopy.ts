import type { Range } from '../../support/range';
import { attempt } from '../../support/result';
import { report, showError, showToast } from '../../ui';
import { useApi } from '../useApi';
import { useScreenPorts } from '../useScreenPorts';
import { countOf } from '../wording';

/** Copies the rows at these places in the list, or all of them. */
export function useCopy(): (places: Range | null) => Promise<void> {
  const { log } = useApi();
  const { clipboard } = useScreenPorts();
  return async (places) => {
    const copied = await log.copy(places);
    if (!copied.ok) return showError(copied.reason);
    const { text, count, isWhole } = copied.value;
    if (!report(await attempt(clipboard.copy(text)))) return;
    showToast(`Copied ${isWhole ? '' : 'the last '}${countOf(count, 'line')}`);
  };
}
