import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, type Glyph } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable, type TouchableProps } from '../controls/Touchable';

interface ListRowProps extends Partial<
  Pick<TouchableProps, 'onPress' | 'disabled' | 'aria-label' | 'aria-expanded'>
> {
  title: string;
  mono?: boolean;
  note?: string;
  monoNote?: boolean;
  icon?: Glyph;
  danger?: boolean;
  /** Controls at the right end, outside the part that `onPress` covers. */
  trailing?: ReactNode;
  /** Draws a chevron: pressing leads to another screen. */
  leadsOn?: boolean;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, mono, note, monoNote, icon, danger, trailing, onPress, leadsOn, ...rest } = props;
  const isOpen = props['aria-expanded'];
  const content = (
    <>
      {icon && <Icon icon={icon} color={danger ? 'danger' : 'muted'} />}
      <View style={styles.words}>
        <Text mono={mono} color={danger ? 'danger' : 'ink'}>
          {title}
        </Text>
        {note ? (
          <Text variant="note" mono={monoNote} numberOfLines={monoNote ? 2 : undefined}>
            {note}
          </Text>
        ) : null}
      </View>
      {leadsOn && <Icon icon={ChevronRight} color="muted" />}
      {isOpen !== undefined && <Icon icon={isOpen ? ChevronUp : ChevronDown} color="muted" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable {...rest} onPress={onPress} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    minHeight: 52,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.sm,
  },
  words: { flex: 1, gap: 2 },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: theme.space.md },
}));
