import { useEffect, useRef } from 'react';
import { placedAt } from './Cell.web';
import type { SelectionListener } from './useSelection';
import { useLatest } from '../../../ui';

const elementOf = (node?: Node | null): Element | null | undefined =>
  node instanceof Element ? node : node?.parentElement;

export function hasSelection(): boolean {
  const { isCollapsed, anchorNode } = document.getSelection()!;
  return !isCollapsed && !!elementOf(anchorNode)?.closest('[role=log]');
}

/** The list draws only the rows near the view, so the ends of a selection are remembered by place. */
export function useSelection({ tailStart, onStart, onEnd, onLongCopy }: SelectionListener): void {
  const ends = useRef<(number | undefined)[]>([]);
  const hadSelection = useRef(false);

  function placeOf(node: Node | null): number | undefined {
    const cell = elementOf(node)?.closest('[role=list] > *');
    if (!cell) return undefined;
    return placedAt.get(cell) ?? tailStart + [...cell.parentElement!.children].indexOf(cell);
  }

  const onChange = useLatest(() => {
    const { anchorNode, focusNode } = document.getSelection()!;
    const [anchor, focus] = ends.current;
    ends.current = [anchor ?? placeOf(anchorNode), placeOf(focusNode) ?? focus];
    if (hadSelection.current !== hasSelection()) (hadSelection.current ? onEnd : onStart)();
    hadSelection.current = hasSelection();
  });

  const onCopy = useLatest((event: ClipboardEvent) => {
    if (!hasSelection()) return;
    const drawn = [...document.querySelectorAll('[role=log] [role=listitem]')]
      .filter((row) => document.getSelection()!.containsNode(row, true))
      .map(placeOf);
    const places = [...drawn, ...ends.current].filter((one) => one !== undefined);
    const [min, max] = [Math.min(...places), Math.max(...places)];
    if (max - min < drawn.length) return;
    event.preventDefault();
    onLongCopy({ min, max });
  });

  useEffect(() => {
    const mounted = new AbortController();
    document.addEventListener('selectionchange', () => onChange.current(), mounted);
    document.addEventListener('copy', (event) => onCopy.current(event), mounted);
    document.addEventListener(
      'mousedown',
      ({ shiftKey, button }) => {
        if (button === 0 && !shiftKey) ends.current = [];
      },
      mounted,
    );
    return () => mounted.abort();
  }, [onChange, onCopy]);
}
