import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { startApp } from './src/start-app';

const Root = startApp();
AppRegistry.registerComponent(name, () => Root);
