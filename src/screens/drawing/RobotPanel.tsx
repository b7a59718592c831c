import { useAtom } from 'jotai';
import Cable from 'lucide-react-native/icons/cable';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton, Text } from '../../ui';
import { useAppNavigation } from '../navigation/routes';
import { useWiring } from '../useApi';
import { Backdrop } from './Backdrop';
import { RobotDrawing } from './RobotDrawing';
import { selectionAtom } from './SelectionMark';
import { useTemplate } from './useFigure';

/** The drawing, with the ways to its wiring and gaits. `corner` goes at its top right. */
export function RobotPanel({
  heightDp,
  corner,
}: {
  heightDp: number;
  corner?: ReactNode;
}): ReactElement {
  const navigation = useAppNavigation();
  const { jointOf } = useWiring();
  const [selection, select] = useAtom(selectionAtom);
  return (
    <Backdrop heightDp={heightDp}>
      <RobotDrawing
        selectedId={selection?.jointId}
        onSelect={(jointId) => select(jointId === null ? null : { jointId })}
      />
      <View style={styles.left}>
        <IconButton
          icon={Cable}
          label="Wiring"
          color="silkMuted"
          onPress={() => navigation.navigate('Wiring')}
        />
        {useTemplate()?.walker && (
          <IconButton
            icon={Footprints}
            label="Gaits"
            color="silkMuted"
            onPress={() => navigation.navigate('Gaits')}
          />
        )}
      </View>
      <View style={styles.right}>{corner}</View>
      {selection && (
        <Text variant="note" color="silk" maxFontSizeMultiplier={1.3} style={styles.name}>
          {jointOf(selection.jointId).name}
        </Text>
      )}
    </Backdrop>
  );
}

const styles = StyleSheet.create(({ space }) => ({
  left: { position: 'absolute', left: space.xs },
  right: { position: 'absolute', right: space.xs },
  name: { position: 'absolute', left: space.md, bottom: space.xs, pointerEvents: 'none' },
}));
