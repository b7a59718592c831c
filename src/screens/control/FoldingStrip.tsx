import PanelTopClose from 'lucide-react-native/icons/panel-top-close';
import PanelTopOpen from 'lucide-react-native/icons/panel-top-open';
import type { ReactNode } from 'react';
import { IconButton, report } from '../../ui';
import { useApi, useTopic } from '../useApi';
import { BoardStrip, useStripShown } from '../virtualBoard/BoardStrip';

const useFolded = (): boolean => useTopic('app.settings', ({ foldsDrawing }) => foldsDrawing);

/** Folded, it takes no room at all, so a screen that has it also needs a `DrawingToggle`. */
export const FoldingStrip = (): ReactNode => !useFolded() && <BoardStrip />;

export function DrawingToggle(): ReactNode {
  const { app } = useApi();
  const isFolded = useFolded();
  return (
    useStripShown() && (
      <IconButton
        icon={isFolded ? PanelTopOpen : PanelTopClose}
        label={isFolded ? 'Show the drawing' : 'Hide the drawing'}
        color="muted"
        onPress={() => app.choose({ foldsDrawing: !isFolded }).then(report)}
      />
    )
  );
}
