// On the web, unistyles turns each distinct style into a CSS class and rewrites the page's style
// sheet. Its Babel plugin leaves a re-export alone, so these keep inline styles: use them, with
// plain objects only, for whatever changes every frame.
export { Animated as PlainAnimated, Text as PlainText, View as PlainView } from 'react-native';
