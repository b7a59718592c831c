import { atom } from 'jotai';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { PlainScrollView } from '../basics/PlainView';
import { Column } from '../layout/Stack';
import { NoticeStack } from './NoticeStack';
import { ToastAnchor } from './ToastAnchor';
import { useIsNewest } from './useIsNewest';

/** The banners that belong on every screen. Each screen mounts them anew, so state goes in atoms. */
export const AppNoticesContext = createContext<ReactNode>(null);

const areasAtom = atom<string[]>([]);

interface NoticeAreaProps {
  notices?: ReactNode;
  /** Banners may take all of the room, and not just half. */
  mayFill?: boolean;
  /** False where the screen has a better place for its `Banners`. */
  hasBanners?: boolean;
  children: ReactNode;
}

/**
 * Content that scrolls, with banners and toasts at its foot. There they shift no control, and are
 * far from a finger that has just pressed Stop.
 */
export function NoticeArea(props: NoticeAreaProps): ReactElement {
  const { notices, mayFill, hasBanners = true, children } = props;
  return (
    <Column fill gap="none">
      <Column fill gap="none">
        {children}
        <ToastAnchor />
      </Column>
      {hasBanners && <Banners {...{ notices, mayFill }} />}
    </Column>
  );
}

export function Banners({
  notices,
  mayFill,
}: Pick<NoticeAreaProps, 'notices' | 'mayFill'>): ReactElement {
  const size = { flexGrow: 0, flexShrink: 0, maxHeight: mayFill ? '100%' : '50%' } as const;
  return (
    <PlainScrollView keyboardShouldPersistTaps="handled" style={size}>
      <NoticeStack>
        <AppNotices />
        {notices}
      </NoticeStack>
    </PlainScrollView>
  );
}

function AppNotices(): ReactNode {
  const notices = use(AppNoticesContext);
  return useIsNewest(areasAtom) && notices;
}
