import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useAtomValue } from 'jotai';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import type { Step } from '../../../model/sequence';
import { findStepFaults } from '../../../engine/library/sequences/faults';
import { useEngine } from '../../useEngine';
import type { EditorProps } from '../editor/useSelection';
import { StepRow } from './StepRow';

/** Shorter steps would scroll by faster than anyone reads. */
const FOLLOWED_FROM_MS = 200;
const NO_ANCHOR = { disabled: true };

function isInView(list: FlashListRef<Step>, index: number): boolean {
  const row = list.getLayout(index);
  const top = list.getAbsoluteLastScrollOffset();
  return !!row && row.y >= top - 1 && row.y + row.height <= top + list.getWindowSize().height + 1;
}

export function StepList({ sequence: { id, steps }, selection }: EditorProps): ReactElement {
  const { joints, player, atoms } = useEngine();
  const wiring = useAtomValue(joints.wiringAtom);
  const faults = findStepFaults(steps, wiring);
  const list = useRef<FlashListRef<Step>>(null);
  const [loaded, setLoaded] = useState(false);
  const { index: selected, request, select } = selection;

  const reveal = useCallback((index: number) => {
    if (!list.current || isInView(list.current, index)) return;
    void list.current.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }, []);

  useEffect(() => {
    if (loaded && selected !== null) reveal(selected);
  }, [loaded, selected, request, reveal]);

  // Follows playback, unless the user has scrolled away from it.
  useEffect(() => {
    let last: number | undefined;
    return atoms.sub(player.statesAtom, () => {
      const index = atoms.get(player.statesAtom)[id]?.stepIndex;
      const step = steps.at(index ?? -1);
      const watching = last === undefined || (list.current && isInView(list.current, last));
      const readable = step && step.moveMs + step.holdMs >= FOLLOWED_FROM_MS;
      if (index !== undefined && index !== last && watching && readable) reveal(index);
      last = index;
    });
  }, [atoms, player, id, steps, reveal]);

  return (
    <FlashList
      ref={list}
      data={[...steps]}
      maintainVisibleContentPosition={NO_ANCHOR}
      onLoad={() => setLoaded(true)}
      renderItem={({ item, index }) => (
        <StepRow
          {...{ id, wiring, index }}
          step={item}
          previous={steps.at(index - 1)}
          fault={faults.get(index)}
          selected={index === selected}
          onSelect={select}
        />
      )}
    />
  );
}
