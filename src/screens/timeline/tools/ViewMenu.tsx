import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import List from 'lucide-react-native/icons/list-ordered';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import PanelTop from 'lucide-react-native/icons/panel-top';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import type { View } from '../../../model/timeline/view';
import { Dialog, IconButton, ListRow, useBreakpoint } from '../../../ui';
import { useAppNavigation } from '../../navigation/routes';
import { useApi, useTopic } from '../../useApi';
import { set, type DeskProps } from '../desk';
import { fitted, zoomed } from '../views';

/** Zooms without a pinch, and leads to the sequence's other view. */
export function ViewMenu({ desk, opened: { id, name, durationMs } }: DeskProps): ReactElement {
  const { app } = useApi();
  const foldsDrawing = useTopic('app.settings', (settings) => settings.foldsDrawing);
  const navigation = useAppNavigation();
  const [isOpen, setOpen] = useState(false);
  const isRoomy = useBreakpoint() !== 'phone';
  const look = (change: (view: View) => View): void =>
    set(desk.view, (view) => view && change(view));
  const zoom = (factor: number): void =>
    look((view) => zoomed(view, factor, view.widthDp / 2, durationMs));
  const items = [
    { icon: ZoomOut, label: 'Zoom out', onPress: () => zoom(1 / 2) },
    { icon: ZoomIn, label: 'Zoom in', onPress: () => zoom(2) },
    {
      icon: MoveHorizontal,
      label: 'Show all',
      onPress: () => look((view) => fitted(durationMs, view.widthDp)),
    },
    {
      icon: List,
      label: 'Steps, name and export',
      onPress: () => navigation.replace('Sequence', { id }),
    },
  ];

  const folding = {
    icon: PanelTop,
    label: foldsDrawing ? 'Show the drawing' : 'Hide the drawing',
    onPress: () => app.choose({ foldsDrawing: !foldsDrawing }),
  };

  if (isRoomy)
    return (
      <>
        {items.map((item) => (
          <IconButton key={item.label} {...item} />
        ))}
      </>
    );
  return (
    <>
      <IconButton icon={EllipsisVertical} label="More" onPress={() => setOpen(true)} />
      <Dialog flush visible={isOpen} title={name} onClose={() => setOpen(false)}>
        {[...items, folding].map(({ icon, label, onPress }) => (
          <ListRow
            key={label}
            icon={icon}
            title={label}
            onPress={() => {
              setOpen(false);
              onPress();
            }}
          />
        ))}
      </Dialog>
    </>
  );
}
