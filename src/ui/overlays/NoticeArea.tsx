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
  children: ReactNode;
}

/**
 * Content that scrolls, with banners and toasts at its foot. There they shift no control, and are
 * far from a finger that has just pressed Stop.
 */
export function NoticeArea(props: NoticeAreaProps): ReactElement {
  const size = { flexGrow: 0, flexShrink: 0, maxHeight: props.mayFill ? '100%' : '50%' } as const;
  return (
    <Column fill gap="none">
      <Column fill gap="none">
        {props.children}
        <ToastAnchor />
      </Column>
      <PlainScrollView keyboardShouldPersistTaps="handled" style={size}>
        <NoticeStack>
          <AppNotices />
          {props.notices}
        </NoticeStack>
      </PlainScrollView>
    </Column>
  );
}

function AppNotices(): ReactNode {
  const notices = use(AppNoticesContext);
  return useIsNewest(areasAtom) && notices;
}
