import { atom, useAtomValue } from 'jotai';
import { Keyboard } from 'react-native';

// Not `Keyboard.isVisible()`, which stays true if the activity dies with the keyboard up.
const isOpenAtom = atom(false);

isOpenAtom.onMount = (setOpen) => {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', () => setOpen(true)),
    Keyboard.addListener('keyboardDidHide', () => setOpen(false)),
  ];
  return () => {
    subscriptions.forEach((subscription) => subscription.remove());
    setOpen(false);
  };
};

export const useKeyboardOpen = (): boolean => useAtomValue(isOpenAtom);
