import { atom } from 'jotai';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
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
  const appNotices = use(AppNoticesContext);
  const isOnTop = useIsNewest(areasAtom);
  const size = { flexGrow: 0, flexShrink: 0, maxHeight: props.mayFill ? '100%' : '50%' } as const;
  return (
    <Column fill gap="none">
      <Column fill gap="none">
        {props.children}
        <ToastAnchor />
      </Column>
      <ScrollView keyboardShouldPersistTaps="handled" style={size}>
        <NoticeStack>
          {isOnTop && appNotices}
          {props.notices}
        </NoticeStack>
      </ScrollView>
    </Column>
  );
}
