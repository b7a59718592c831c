import { atom, useAtomValue } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '../basics/Icon';
import { PlainView } from '../basics/PlainView';
import { Text } from '../basics/Text';
import { Button, IconButton } from '../controls/Button';
import { Row } from '../layout/Stack';
import { useCover } from '../touch/doubleTaps';
import { dismissToast, toastAtom, type Toast } from './toast';
import { useIsNewest } from './useIsNewest';

const anchorsAtom = atom<string[]>([]);

const PLACE = { position: 'absolute', left: 8, right: 8, alignItems: 'center' } as const;

/** Where a screen wants toasts: above its footer. The newest anchor shows them. */
export function ToastAnchor({ edge = 'bottom' }: { edge?: 'top' | 'bottom' }): ReactElement {
  const isNewest = useIsNewest(anchorsAtom);
  const toast = useAtomValue(toastAtom);
  return (
    <PlainView aria-live="polite" pointerEvents="box-none" style={{ ...PLACE, [edge]: 8 }}>
      {isNewest && toast && <ToastBar {...toast} />}
    </PlainView>
  );
}

function ToastBar({ message, isError, action }: Toast): ReactElement {
  const act = (): void => {
    dismissToast();
    action?.onPress();
  };
  return (
    <Row ref={useCover()} gap="none" role={isError ? 'alert' : 'status'} style={styles.toast}>
      {isError && <Icon icon={CircleAlert} color="pad" />}
      <Text color="silk" maxFontSizeMultiplier={1.5} style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} variant="quiet" color="pad" onPress={act} />}
      <IconButton icon={X} label="Dismiss" color="silkMuted" onPress={dismissToast} />
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  toast: {
    width: '100%',
    maxWidth: 520,
    paddingLeft: theme.space.md,
    borderWidth: 1,
    borderRadius: theme.radius,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.mask,
  },
  message: { flex: 1, paddingLeft: theme.space.sm, paddingVertical: theme.space.sm },
}));
