/** React Native hears a phone's keys only in a text field. */
export const useHotKey: (key: string, onPress: () => void) => void = () => {};
