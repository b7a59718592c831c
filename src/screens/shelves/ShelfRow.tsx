import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Row, Text, Touchable } from '../../ui';

/** Its least height. */
export const SHELF_ROW_DP = 60;

interface ShelfRowProps {
  name: string;
  tags?: ReactNode;
  /** The notes under the name. */
  children: ReactNode;
  /** The buttons that set it going. */
  trailing: ReactNode;
  onPress(): void;
}

export function ShelfRow({ name, tags, children, trailing, onPress }: ShelfRowProps): ReactElement {
  return (
    <Row gap="xs" style={styles.row}>
      <Touchable onPress={onPress} style={styles.words}>
        <Row wrap>
          <Text variant="strong" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          {tags}
        </Row>
        {children}
      </Touchable>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { paddingRight: theme.space.md },
  words: { flex: 1, gap: 2, paddingLeft: theme.space.lg, paddingVertical: theme.space.md },
  name: { flexShrink: 1 },
}));
