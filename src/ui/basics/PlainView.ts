import { Platform } from 'react-native';

// Unistyles does work for each of its views at each render: on a phone it links the view to its
// styles again, and on the web it hashes them into a class. Its Babel plugin leaves a re-export
// alone. So use these, with plain styles only, for what changes every frame or comes in dozens.
export {
  Animated as PlainAnimated,
  ScrollView as PlainScrollView,
  StyleSheet as PlainSheet,
  Text as PlainText,
  View as PlainView,
} from 'react-native';

/** On a phone, an animated value that is made with this moves its views without a render. */
export const NATIVE_DRIVER = { useNativeDriver: Platform.OS !== 'web' };
