import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Dimensions } from 'react-native';
import { PlainView } from '../basics/PlainView';

/** About as much as can be mounted without making a move late. */
const BATCH_DP = 200;
/** The Connection bar, and the tabs or a title. */
const BARS_DP = 112;

interface GraduallyProps {
  /** The least height of a row. */
  rowDp: number;
  children: ReactNode[];
}

/**
 * Mounts a windowful of rows at once, and the rest a few each frame. It is for rows that must stay
 * mounted, as those with fields must. A list that can be very long is a FlashList.
 */
export function Gradually({ rowDp, children: rows }: GraduallyProps): ReactElement {
  const [filledDp, setFilledDp] = useState(() => Dimensions.get('window').height - BARS_DP);
  const count = Math.ceil(filledDp / rowDp);
  const isWhole = count >= rows.length;
  useEffect(() => {
    if (isWhole) return;
    // The second frame, so that what is mounted has been painted.
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => setFilledDp(filledDp + BATCH_DP));
    });
    return () => cancelAnimationFrame(frame);
  }, [isWhole, filledDp]);
  return (
    <>
      {rows.slice(0, count)}
      {!isWhole && <PlainView aria-busy style={{ height: (rows.length - count) * rowDp }} />}
    </>
  );
}
