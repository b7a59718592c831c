import { startTransition, useEffect, useState } from 'react';

let lastTurn = Promise.resolve();

/**
 * For what need not be in the first frame. It turns true in a background render, after those that
 * asked earlier: React would otherwise render them as one, and begin again at every tap.
 */
export function useTurn(): boolean {
  const [turn, setTurn] = useState<{ end(): void } | null>(null);
  useEffect(() => {
    const previous = lastTurn;
    let end = (): void => {};
    const ended = new Promise<void>((resolve) => (end = resolve));
    lastTurn = previous.then(() => {
      startTransition(() => setTurn({ end }));
      return ended;
    });
    return end;
  }, []);
  useEffect(() => turn?.end(), [turn]);
  return turn !== null;
}
