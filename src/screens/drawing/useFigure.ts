import { useMemo } from 'react';
import type { WalkerSize } from '../../model/gaits/gait';
import type { Figure } from '../../model/linkage/figure';
import { findTemplate } from '../../model/templates';
import type { Template } from '../../model/templates/template';
import { walkerFigure } from '../../model/templates/walkerFigure';
import { useTopic } from '../useApi';

/** The one that the open robot was made from. */
export const useTemplate = (): Template | null =>
  findTemplate(useTopic('templates.current', ({ name }) => name));

/** The open robot's. One with legs is drawn to its gaits' measures, unless it is given others. */
export function useFigure(givenSize?: WalkerSize): Figure | null {
  const template = useTemplate();
  const size = useTopic('templates.current', ({ gait }) => givenSize ?? gait?.size);
  return useMemo(
    () =>
      template?.walker && size
        ? walkerFigure(template.walker.legs, size)
        : (template?.figure ?? null),
    [template, size],
  );
}
