import { atom } from 'jotai';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Column } from '../layout/Stack';
import { ToastAnchor } from './ToastAnchor';
import { useIsNewest } from './useIsNewest';

/** The banners that belong on every screen. Each screen mounts them anew, so state goes in atoms. */
export const AppNoticesContext = createContext<ReactNode>(null);

const areasAtom = atom<string[]>([]);
const AT_MOST_HALF = { flexGrow: 0, flexShrink: 0, maxHeight: '50%' } as const;

/**
 * Content that scrolls, with banners and toasts at its foot. There they shift no control, and are
 * far from a finger that has just pressed Stop.
 */
export function NoticeArea(props: { notices?: ReactNode; children: ReactNode }): ReactElement {
  const appNotices = use(AppNoticesContext);
  const isOnTop = useIsNewest(areasAtom);
  return (
    <Column fill gap="none">
      <Column fill gap="none">
        {props.children}
        <ToastAnchor />
      </Column>
      <ScrollView keyboardShouldPersistTaps="handled" style={AT_MOST_HALF}>
        {isOnTop && appNotices}
        {props.notices}
      </ScrollView>
    </Column>
  );
}
