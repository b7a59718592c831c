import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '../basics/Icon';
import { Toggle, type ToggleProps } from './Toggle';

export function Checkbox(props: ToggleProps): ReactElement {
  return (
    <Toggle {...props} role="checkbox">
      <View style={[styles.box, props.value && styles.checked]}>
        {props.value && <Icon icon={Check} color="surface" size={16} />}
      </View>
    </Toggle>
  );
}

const styles = StyleSheet.create((theme) => ({
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: theme.radius,
    borderColor: theme.colors.outline,
  },
  checked: { borderColor: theme.colors.trace, backgroundColor: theme.colors.trace },
}));
