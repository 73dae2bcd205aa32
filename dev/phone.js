// The entry point of debug builds on a phone. Stand-ins for hosted services are passed in here.
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { createApp } from '../src/app/createApp';
import { createDeviceServices } from '../src/device/createDeviceServices';
import { createFakeBilling } from './standIns/fakeBilling';

const services = createDeviceServices();
const App = createApp({ ...services, createBilling: (server) => createFakeBilling(server, services.secretStore) });

AppRegistry.registerComponent(appName, () => App);
