import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { asSentence } from '../basics/asSentence';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Column, Row } from '../layout/Stack';

export interface FieldProps {
  label: string;
  /** The label is still the control's accessible name. */
  hideLabel?: boolean;
  note?: string;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
}

/** A label above a control, and its note or error below. */
export function Field(props: FieldProps & { children: ReactNode }): ReactElement {
  const { label, hideLabel, note, error, style, children } = props;
  return (
    <Column gap="xs" style={style}>
      {!hideLabel && (
        <Text variant="note" color="ink" style={styles.label}>
          {label}
        </Text>
      )}
      {children}
      {error ? <FieldError message={error} /> : null}
      {note && !error ? <Text variant="note">{note}</Text> : null}
    </Column>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <Row gap="xs" role="alert" aria-live="polite" style={styles.error}>
      <Icon icon={CircleAlert} color="danger" size={16} />
      <Text variant="note" color="danger" style={styles.message}>
        {asSentence(message)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { fontWeight: '600' },
  error: { maxWidth: '100%' },
  message: { flexShrink: 1 },
});
