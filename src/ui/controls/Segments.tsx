import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../basics/Text';
import { useMaxFontScale } from '../theme/useBreakpoint';
import type { ChoiceOption } from './Choice';
import { Touchable } from './Touchable';

const ROLES = {
  tab: { group: 'tablist', state: 'aria-selected' },
  radio: { group: 'radiogroup', state: 'aria-checked' },
} as const;

interface SegmentsProps<Value> {
  label: string;
  /** Beside the app's own tabs they are radios, so that a tab's name stays its own. */
  role: keyof typeof ROLES;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  /** Buttons at the right end. */
  trailing?: ReactNode;
  onChange(value: Value): void;
}

/** A band across the screen that picks what is shown below it. */
export function Segments<Value>(props: SegmentsProps<Value>): ReactElement {
  const { role, options, trailing, onChange } = props;
  const maxScale = useMaxFontScale(300);

  function renderOption({ value, label }: ChoiceOption<Value>): ReactElement {
    const isLit = value === props.value;
    return (
      <Touchable
        key={String(value)}
        {...{ role, [ROLES[role].state]: isLit }}
        onPress={() => onChange(value)}
        style={[styles.segment, isLit && styles.lit]}
      >
        <Text
          variant="strong"
          color={isLit ? 'ink' : 'muted'}
          numberOfLines={1}
          maxFontSizeMultiplier={maxScale}
        >
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.band}>
      <View role={ROLES[role].group} aria-label={props.label} style={styles.segments}>
        {options.map(renderOption)}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  band: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: theme.colors.rule,
    backgroundColor: theme.colors.surface,
  },
  segments: { flex: 1, flexDirection: 'row' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderColor: theme.colors.surface,
  },
  lit: { borderColor: theme.colors.pad },
}));
