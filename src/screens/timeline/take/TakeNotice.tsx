import { createContext, use, type ReactElement } from 'react';
import { Banner } from '../../../ui';
import { useApi, useTopic } from '../../useApi';

export const TakeInViewContext = createContext(false);

/** A take goes on while another screen is shown, and can be performed from there. */
export function TakeNotice(): ReactElement | null {
  const { finishTake } = useApi().timeline;
  const count = useTopic('timeline.take', (take) => take?.count);
  if (use(TakeInViewContext) || count === undefined) return null;
  return (
    <Banner
      tone="warning"
      message={count > 0 ? `A take starts in ${count}.` : 'A take is being recorded.'}
      action={{ label: 'Finish', 'aria-label': 'Finish take', onPress: () => finishTake() }}
    />
  );
}
