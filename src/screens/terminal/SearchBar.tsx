import { useAtomValue, useStore } from 'jotai';
import { useEffect, useRef, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { indexSome } from '../../engine/log/filterLines';
import type { LogDirection } from '../../engine/log/trafficLog';
import { Row, Text, TextField, useIsShown } from '../../ui';
import { countOf } from '../wording';
import { Chip } from './Chip';
import { useLineAtoms } from './useLineAtoms';
import {
  directionsAtom,
  formatAtom,
  hasQueryAtom,
  isQueryFocusedAtom,
  isSearchingAtom,
  queryAtom,
  searchAtom,
} from './viewAtoms';

const DIRECTIONS: readonly LogDirection[] = ['out', 'in', 'udp-in', 'udp-out', 'error'];
const INDEX_BATCH = { lines: 500, idleMs: 250 };

/** Readies the log between frames, while the user is reaching for the first key. */
function useIndexing(): void {
  const store = useStore();
  const { heldAtom } = useLineAtoms();
  const isShown = useIsShown();
  useEffect(() => {
    if (!isShown) return;
    let timer = setTimeout(function index() {
      const hasMore = indexSome(store.get(heldAtom), INDEX_BATCH.lines);
      timer = setTimeout(index, hasMore ? 0 : INDEX_BATCH.idleMs);
    });
    return () => clearTimeout(timer);
  }, [store, heldAtom, isShown]);
}

export function SearchBar(): ReactElement | null {
  if (!useAtomValue(isSearchingAtom)) return null;
  return (
    <View style={styles.bar}>
      <Row style={styles.query}>
        <QueryField />
        <MatchCount />
      </Row>
      <Directions />
    </View>
  );
}

function QueryField(): ReactElement {
  const store = useStore();
  const { isHex } = useAtomValue(formatAtom);
  const directions = useAtomValue(directionsAtom);
  const field = useRef<TextInput>(null);
  // The field holds its own text, so that a keystroke has only the rows to redraw.
  useEffect(
    () => store.sub(hasQueryAtom, () => store.get(hasQueryAtom) || field.current?.clear()),
    [store],
  );
  useIndexing();
  return (
    <TextField
      mono
      hideLabel
      label="Search the log"
      placeholder={isHex ? 'Find bytes, such as 0D 0A' : 'Find text'}
      // The error count opens it ready filtered, and a keyboard would hide the result.
      autoFocus={directions.length === 0}
      returnKeyType="search"
      ref={field}
      defaultValue={store.get(queryAtom)}
      onChangeText={(query) => store.set(searchAtom, { query, directions })}
      onFocus={() => store.set(isQueryFocusedAtom, true)}
      onBlur={() => store.set(isQueryFocusedAtom, false)}
      style={styles.field}
    />
  );
}

function Directions(): ReactElement {
  const store = useStore();
  const directions = useAtomValue(directionsAtom);
  const toggle = (dir: LogDirection): void =>
    store.set(searchAtom, {
      query: store.get(queryAtom),
      directions: DIRECTIONS.filter((other) => directions.includes(other) !== (other === dir)),
    });
  return (
    <Row gap="none" wrap role="group" aria-label="Directions">
      {DIRECTIONS.map((dir) => (
        <Chip
          key={dir}
          label={dir}
          aria-label={`Show ${dir}`}
          checked={directions.includes(dir)}
          onPress={() => toggle(dir)}
        />
      ))}
    </Row>
  );
}

const countLines = (count: number): string => countOf(count, 'line');

function MatchCount(): ReactElement {
  const text = countLines(useAtomValue(useLineAtoms().shownCountAtom));
  return (
    <Text variant="note" mono>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    flexDirection: { phone: 'column', tablet: 'row' },
    columnGap: theme.space.md,
    paddingBottom: { phone: 0, tablet: theme.space.xs },
    paddingTop: theme.space.xs,
    paddingHorizontal: theme.space.md,
    borderBottomWidth: 1,
    borderColor: theme.colors.rule,
  },
  query: { flexGrow: 1, flexShrink: 1 },
  field: { flex: 1 },
}));
