import { startTransition, useEffect, useState } from 'react';

/** A tab is one tap away, which is nearer than what lies below the fold. */
const RANKS = { tab: 0, belowTheFold: 1 };

interface Turn {
  rank: number;
  begin(): void;
}

let waiting: Turn[] = [];
let current: Turn | undefined;

function beginNext(): void {
  if (current) return;
  current = waiting.sort((a, b) => a.rank - b.rank).shift();
  current?.begin();
}

function end(turn: Turn): void {
  waiting = waiting.filter((other) => other !== turn);
  if (current === turn) current = undefined;
  beginNext();
}

/**
 * For what need not be in the first frame. It turns true in a background render of its own: React
 * would otherwise render all such parts as one, and begin again at every tap.
 */
export function useTurn(kind: keyof typeof RANKS): boolean {
  const [begun, setBegun] = useState<Turn | null>(null);
  useEffect(() => {
    const turn: Turn = { rank: RANKS[kind], begin: () => startTransition(() => setBegun(turn)) };
    waiting.push(turn);
    // The other parts of this render have yet to ask.
    queueMicrotask(beginNext);
    return () => end(turn);
  }, [kind]);
  useEffect(() => {
    if (begun) end(begun);
  }, [begun]);
  return begun !== null;
}
