// First, since uuid needs `crypto`, which Hermes lacks.
import 'react-native-get-random-values';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { Root } from './src/entry/android';

// Hermes lacks this too, and the JSON parser asks for it when a file is read.
globalThis.TextDecoder = TextDecoder;

AppRegistry.registerComponent(name, () => Root);
