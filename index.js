import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createApp } from './src/app/createApp';
import { createDeviceServices } from './src/device/createDeviceServices';

const App = createApp(createDeviceServices());

AppRegistry.registerComponent(appName, () => App);
