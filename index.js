import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import config from './config.json';
import App from './src/App';
import { ConfigErrorScreen } from './src/services/ConfigErrorScreen';
import { createDeviceServices } from './src/services/createDeviceServices';
import { createGoogleSignIn } from './src/services/createGoogleSignIn';
import { getConfigError } from './src/services/getConfigError';

function createServices() {
  return {
    ...createDeviceServices(config.firebase),
    config: config.legal,
    googleSignIn: createGoogleSignIn(config.google),
  };
}

const configError = getConfigError(config);
const services = configError ? null : createServices();

function Root() {
  return configError ? <ConfigErrorScreen message={configError} /> : <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
