import { atom, useAtomValue, useSetAtom } from 'jotai';
import PanelTopClose from 'lucide-react-native/icons/panel-top-close';
import PanelTopOpen from 'lucide-react-native/icons/panel-top-open';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  IconButton,
  report,
  useHasFewLines,
  useIsShort,
  useKeyboardOpen,
  useSideBySide,
  type ScreenProps,
} from '../../ui';
import { useApi, useTopic } from '../useApi';
import { useBoardInView } from '../virtualBoard/useBoardInView';
import { BenchView } from './BenchView';
import { useTemplate } from './useFigure';

/** Of the screen's height. */
const STRIP_SHARE = 0.19;

const wasAskedForAtom = atom(false);

/** Where it would leave hardly a row in view, it starts folded. */
function useFolded(): boolean {
  const isChosen = useTopic('app.settings', ({ foldsDrawing }) => foldsDrawing);
  const wasAskedFor = useAtomValue(wasAskedForAtom);
  return (useHasFewLines() && !wasAskedFor) || isChosen;
}

function useHasDrawing(): boolean {
  const isDrawn = useTemplate() !== null;
  return useBoardInView() || isDrawn;
}

function useHasStrip(): boolean {
  const obstacles = [useKeyboardOpen(), useIsShort(), useSideBySide()];
  return useHasDrawing() && !obstacles.includes(true);
}

/** For a screen that moves the robot: its drawing beside the content, or as a strip that folds away. */
export function useDrawing(links?: ReactNode): Pick<ScreenProps, 'drawing' | 'isSplit'> {
  const heightDp = Math.round(useWindowDimensions().height * STRIP_SHARE);
  const [hasDrawing, hasStrip, isFolded] = [useHasDrawing(), useHasStrip(), useFolded()];
  if (useSideBySide() && hasDrawing) return { isSplit: true, drawing: <BenchView links={links} /> };
  return { drawing: hasStrip && !isFolded && <BenchView {...{ heightDp, links }} /> };
}

export function DrawingToggle(): ReactNode {
  const { app } = useApi();
  const isFolded = useFolded();
  const setAskedFor = useSetAtom(wasAskedForAtom);

  function toggle(): Promise<boolean> {
    setAskedFor(isFolded);
    return app.choose({ foldsDrawing: !isFolded }).then(report);
  }

  return (
    useHasStrip() && (
      <IconButton
        icon={isFolded ? PanelTopOpen : PanelTopClose}
        label={isFolded ? 'Show the drawing' : 'Hide the drawing'}
        color="muted"
        onPress={toggle}
      />
    )
  );
}
