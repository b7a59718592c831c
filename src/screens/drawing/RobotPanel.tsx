import { useAtom } from 'jotai';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton, Text } from '../../ui';
import { useTemplateScreens } from '../templates/useTemplateScreens';
import { useWiring } from '../useApi';
import { Backdrop } from './Backdrop';
import { RobotDrawing } from './RobotDrawing';
import { selectionAtom } from './SelectionMark';

/** The drawing, with the ways to its wiring and gaits. `corner` goes at its top right. */
export function RobotPanel({
  heightDp,
  corner,
}: {
  heightDp: number;
  corner?: ReactNode;
}): ReactElement {
  const { jointOf } = useWiring();
  const [selection, select] = useAtom(selectionAtom);
  return (
    <Backdrop heightDp={heightDp}>
      <RobotDrawing
        selectedId={selection?.jointId}
        onSelect={(jointId) => select(jointId === null ? null : { jointId })}
      />
      <View style={styles.left}>
        {useTemplateScreens().map((way) => (
          <IconButton key={way.label} {...way} color="silkMuted" />
        ))}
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
