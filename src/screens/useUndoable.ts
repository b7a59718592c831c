import type { Result } from '../support/result';
import { report, showToast } from '../ui';
import { useApi } from './useApi';

/** Shows the outcome of a command that can be undone, and says whether it was done. */
export function useUndoable(): (done: Result<number>, message: string) => boolean {
  const api = useApi();
  return (done, message) => {
    if (done.ok) {
      showToast(message, { label: 'Undo', onPress: () => api.app.undo(done.value).then(report) });
    }
    return report(done);
  };
}
