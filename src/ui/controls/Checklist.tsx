import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Row } from '../layout/Stack';
import { useIsCramped } from '../theme/useBreakpoint';
import type { ChoiceOption } from './Choice';
import { Checkbox } from './Toggle';

interface ChecklistProps<Value> {
  options: readonly ChoiceOption<Value>[];
  values: readonly Value[];
  /** In the order in which they were ticked. */
  onChange(values: Value[], toggled: Value): void;
}

/** Any number out of many short names, in two columns where they fit. */
export function Checklist<Value>({
  options,
  values,
  onChange,
}: ChecklistProps<Value>): ReactElement {
  const style = useIsCramped() ? styles.whole : styles.half;
  return (
    <Row wrap gap="none" align="stretch">
      {options.map(({ value, ...words }) => (
        <Checkbox
          key={String(value)}
          {...words}
          value={values.includes(value)}
          onChange={(isOn) =>
            onChange(isOn ? [...values, value] : values.filter((one) => one !== value), value)
          }
          style={style}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  whole: { width: '100%' },
  half: { width: '50%', paddingRight: theme.space.sm },
}));
