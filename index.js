// First, so that `crypto.getRandomValues` exists before anything makes an id.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { createPhoneServices } from './src/services/phone';

const services = createPhoneServices();
const PhoneApp = () => <App services={services} />;

AppRegistry.registerComponent(name, () => PhoneApp);
