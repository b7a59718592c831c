// First, since uuid needs `crypto`, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { Root } from './src/entry/android';

AppRegistry.registerComponent(name, () => Root);
