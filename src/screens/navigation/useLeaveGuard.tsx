import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { DiscardDialog } from '../forms/FormDialog';
import { useAppNavigation } from './routes';

interface LeaveGuard {
  /** Goes back with no question, as after Save. */
  leave(): void;
  /** Render it anywhere in the screen. */
  question: ReactElement;
}

/** Asks before Back throws edits away. */
export function useLeaveGuard(edited: boolean): LeaveGuard {
  const navigation = useAppNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const leaving = useRef(false);

  usePreventRemove(edited, ({ data: { action } }) =>
    leaving.current ? navigation.dispatch(action) : setHeldAction(action),
  );

  return {
    leave() {
      leaving.current = true;
      navigation.goBack();
    },
    question: (
      <DiscardDialog
        edited={edited}
        visible={heldAction !== null}
        onClose={() => setHeldAction(null)}
        onConfirm={() => heldAction && navigation.dispatch(heldAction)}
      />
    ),
  };
}
