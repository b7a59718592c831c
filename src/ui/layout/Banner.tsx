import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Button, IconButton, type ButtonProps } from '../controls/Button';
import { Pinned } from '../overlays/NoticeStack';
import { useCover } from '../touch/doubleTaps';
import { Row } from './Stack';

const TONES = {
  info: { icon: Info, ink: 'trace', wash: 'traceWash' },
  warning: { icon: TriangleAlert, ink: 'warning', wash: 'warningWash' },
  danger: { icon: CircleAlert, ink: 'danger', wash: 'dangerWash' },
} as const;

type Tone = keyof typeof TONES;

export type Action = Pick<ButtonProps, 'label' | 'aria-label' | 'onPress'>;

interface BannerProps {
  tone?: Tone;
  message: string;
  action?: Action;
  onDismiss?(): void;
}

export function Banner(props: BannerProps): ReactElement {
  const strip = <Strip {...props} />;
  return props.action || props.onDismiss ? <Pinned name={props.message}>{strip}</Pinned> : strip;
}

function Strip({ tone = 'info', message, action, onDismiss }: BannerProps): ReactElement {
  const { icon, ink } = TONES[tone];
  const role = tone === 'danger' ? 'alert' : 'status';
  return (
    <Row
      ref={useCover()}
      wrap
      gap="none"
      role={role}
      aria-live="polite"
      style={styles.banner(tone)}
    >
      <Icon icon={icon} color={ink} />
      <Row fill wrap gap="none" style={styles.content}>
        <Text variant="note" color="ink" maxFontSizeMultiplier={1.5} style={styles.message}>
          {message}
        </Text>
        {action && <Button variant="quiet" color={ink} {...action} />}
      </Row>
      {onDismiss && <IconButton icon={X} label="Dismiss" color="muted" onPress={onDismiss} />}
    </Row>
  );
}

const styles = StyleSheet.create((theme, { fontScale }) => ({
  banner: (tone: Tone) => ({
    alignContent: 'center',
    minHeight: theme.target,
    paddingLeft: theme.space.lg,
    paddingRight: theme.space.xs,
    borderBottomWidth: 1,
    borderColor: theme.colors.rule,
    backgroundColor: theme.colors[TONES[tone].wash],
  }),
  content: { minWidth: 108, justifyContent: 'flex-end' },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 140 * Math.min(fontScale, 1.5),
    paddingLeft: theme.space.md,
    paddingRight: theme.space.xs,
    paddingVertical: theme.space.sm,
  },
}));
