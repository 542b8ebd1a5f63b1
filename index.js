import './global.css';
import { AppRegistry } from 'react-native';
import { App } from '@/App';
import { createNativeServices } from '@/native-modules/createNativeServices';
import { name as appName } from './app.json';

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
