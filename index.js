// Defines the global `crypto` that uuid reads, so it must be the first import.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createApp } from './src/createApp';
import { createNativeServices } from './src/services/createNativeServices';

// A notification event can start the process with no UI, so the app and its handlers are created
// when this module loads, not when `Root` mounts.
const { Root } = createApp(createNativeServices());

AppRegistry.registerComponent(appName, () => Root);
