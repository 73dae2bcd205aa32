import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { createApp } from '../../src/app/createApp';
import { createBrowserServices } from '../standIns/createBrowserServices';

const App = createApp(createBrowserServices());

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
  initialProps: { isLocked: new URLSearchParams(location.search).has('locked') },
});
