import { useAtom, useSetAtom } from 'jotai';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { LOG_DIRECTIONS, MAX_QUERY_LENGTH, type LogDirection } from '../../model/terminal/log';
import { IconButton, Row, Text, TextField } from '../../ui';
import { countOf } from '../wording';
import { Chip } from './Chip';
import {
  aroundMatch,
  FOLLOWING,
  isFiltered,
  isQueryFocusedAtom,
  requestAtom,
  useShownLog,
} from './viewAtoms';

export const SearchBar = memo(function SearchBar() {
  const [{ query, directions, isHex }, change] = useAtom(requestAtom);
  const setFocused = useSetAtom(isQueryFocusedAtom);
  const toggled = (dir: LogDirection): LogDirection[] =>
    LOG_DIRECTIONS.filter((other) => directions.includes(other) !== (other === dir));
  return (
    <View style={styles.bar}>
      <Row style={styles.query}>
        <TextField
          mono
          hideLabel
          label="Search the log"
          placeholder={isHex ? 'Find bytes, such as 0D 0A' : 'Find text'}
          // The error count opens it ready filtered, and a keyboard would hide the result.
          autoFocus={directions.length === 0}
          returnKeyType="search"
          maxLength={MAX_QUERY_LENGTH}
          value={query}
          onChangeText={(query) => change({ ...FOLLOWING, query })}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.field}
        />
        <Matches />
      </Row>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        role="group"
        aria-label="Directions"
        style={DIRECTIONS}
      >
        {LOG_DIRECTIONS.map((dir) => (
          <Chip
            key={dir}
            label={dir}
            aria-label={`Show ${dir}`}
            checked={directions.includes(dir)}
            onPress={() => change({ ...FOLLOWING, directions: toggled(dir) })}
          />
        ))}
      </ScrollView>
    </View>
  );
});

/** The arrows step through the matches, each among its neighbours, and wrap round. */
function Matches(): ReactElement {
  const [request, change] = useAtom(requestAtom);
  const { match } = request;
  const count = useShownLog()?.matchCount ?? 0;
  const disabled = count === 0 || !isFiltered(request);
  const show = (wanted: number): void => change(aroundMatch((wanted + count) % count));
  return (
    <Row gap="xs">
      <Text variant="note" mono maxFontSizeMultiplier={1.3}>
        {match === null ? countOf(count, 'line') : `${match + 1} of ${count}`}
      </Text>
      <IconButton
        icon={ChevronUp}
        label="Earlier match"
        disabled={disabled}
        onPress={() => show((match ?? count) - 1)}
      />
      <IconButton
        icon={ChevronDown}
        label="Later match"
        disabled={disabled}
        onPress={() => show((match ?? -1) + 1)}
      />
    </Row>
  );
}

const DIRECTIONS = { flexGrow: 1, flexBasis: 200, maxWidth: 320 };

const styles = StyleSheet.create((theme) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',

    paddingBottom: { phone: 0, tablet: theme.space.xs },
    paddingTop: theme.space.xs,
    paddingHorizontal: theme.space.md,
    borderBottomWidth: 1,
    borderColor: theme.colors.rule,
  },
  query: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },

  field: { flex: 1 },
}));
