import { useSetAtom } from 'jotai';
import X from 'lucide-react-native/icons/x';
import { useId, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../basics/Text';
import { IconButton } from '../controls/Button';
import { Row } from '../layout/Stack';
import { useIsOnSide } from '../theme/useBreakpoint';
import { useIsShown } from '../layout/useIsShown';
import { useCover, useTapWatch } from '../touch/doubleTaps';
import { endDrags } from '../touch/touches';
import { dialogsAtom } from './DialogHost';
import { ToastAnchor } from './ToastAnchor';
import { useDialogKeys } from './useDialogKeys';

export interface DialogProps {
  /** Shown for as long as it is rendered, unless this is false. */
  visible?: boolean;
  title: string;
  /** Close, Back, Escape, or a tap outside. */
  onClose(): void;
  /** Buttons, the main one last. */
  actions?: ReactNode;
  /** No padding or gaps, for a menu of `ListRow`s. */
  flush?: boolean;
  /** False when the content scrolls by itself. */
  scroll?: boolean;
  children?: ReactNode;
}

/**
 * A sheet at the foot of a phone, and a panel in the middle of anything wider. `DialogHost` draws
 * it, so its children see the app's contexts but not those of the screen that opened it.
 */
export function Dialog({ visible = true, ...props }: DialogProps): null {
  const id = useId();
  const isOpen = useIsShown() && visible;
  const setDialogs = useSetAtom(dialogsAtom);

  useLayoutEffect(() => {
    if (isOpen) setDialogs((open) => new Map(open).set(id, <Panel {...props} />));
  });

  useLayoutEffect(() => {
    if (isOpen) return () => setDialogs((open) => new Map([...open].filter(([key]) => key !== id)));
  }, [id, isOpen, setDialogs]);

  return null;
}

function Panel(props: DialogProps): ReactElement {
  const { title, onClose, actions, flush, scroll = true, children } = props;
  const panel = useRef<View>(null);
  const [scrim, noteTap] = useTapWatch();
  useDialogKeys(panel, onClose);
  useLayoutEffect(endDrags, []);
  // A phone on its side has width to spare, and no height for a row of buttons.
  const isOnSide = useIsOnSide();
  const content = <View style={[styles.content, !flush && styles.padded]}>{children}</View>;
  return (
    <View ref={useCover()} style={[styles.stage, isOnSide ? styles.atFoot : styles.margins]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        ref={scrim}
        onPress={(event) => {
          noteTap(event);
          onClose();
        }}
        style={styles.scrim}
      />
      <View
        ref={panel}
        role="dialog"
        aria-label={title}
        tabIndex={-1}
        style={[styles.panel, isOnSide ? styles.column : styles.narrow]}
      >
        <Row style={styles.heading}>
          <Text variant="title" role="heading" aria-level={1} style={styles.title}>
            {title}
          </Text>
          {isOnSide && <Row style={styles.shrinks}>{actions}</Row>}
          <IconButton icon={X} label="Close" color="muted" onPress={onClose} />
        </Row>
        {scroll ? <ScrollView keyboardShouldPersistTaps="handled">{content}</ScrollView> : content}
        {actions && !isOnSide ? <View style={styles.actions}>{actions}</View> : null}
      </View>
      <ToastAnchor edge="top" />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  stage: {
    flex: 1,
    alignItems: 'center',
  },
  atFoot: { justifyContent: 'flex-end' },
  margins: {
    justifyContent: { phone: 'flex-end', tablet: 'center' },
    paddingTop: theme.space.lg,
    paddingBottom: { phone: 0, tablet: theme.space.lg },
  },
  scrim: { position: 'absolute', inset: 0, backgroundColor: theme.colors.scrim },
  panel: {
    width: '100%',
    flexShrink: 1,
    borderTopWidth: 3,
    borderColor: theme.colors.pad,
    borderRadius: { phone: 0, tablet: theme.radius },
    backgroundColor: theme.colors.surface,
    _web: { outline: 'none' },
  },
  column: { maxWidth: theme.column },
  narrow: { maxWidth: { phone: '100%', tablet: 520 } },
  heading: { padding: theme.space.xs, paddingLeft: theme.space.lg },
  shrinks: { flexShrink: 1 },
  title: { flex: 1, minWidth: '25%', paddingVertical: theme.space.sm },
  content: { flexShrink: 1, paddingBottom: theme.space.lg },
  padded: { gap: theme.space.md, paddingHorizontal: theme.space.lg, paddingTop: theme.space.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: theme.space.sm,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.md,
    borderTopWidth: 1,
    borderColor: theme.colors.rule,
  },
}));
