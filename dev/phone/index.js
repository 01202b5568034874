// The entry of debug builds: the real device services, with the emulators and test accounts.
import { AppRegistry, NativeModules } from 'react-native';
import { name as appName } from '../../app.json';
import App from '../../src/App.js';
import { createDeviceServices } from '../../src/services/createDeviceServices.js';
import { DEV_CONFIG } from '../devConfig.js';
import { connectEmulators } from '../emulators/connectEmulators.js';
import { DEFAULT_PORTS, FIREBASE_OPTIONS, getPorts } from '../emulators/settings.js';
import { createAccountChooser } from './createAccountChooser.js';

// The emulators run on the computer that served this bundle.
const metroUrl = new URL(NativeModules.SourceCode.getConstants().scriptURL);
const { googleSignIn, AccountChooser } = createAccountChooser();
const services = {
  ...createDeviceServices(FIREBASE_OPTIONS),
  config: DEV_CONFIG,
  googleSignIn,
};

connectEmulators(services.firebase, {
  host: metroUrl.hostname,
  ports: getPorts(Number(metroUrl.port) - DEFAULT_PORTS.metro),
});

function Root() {
  return (
    <>
      <App services={services} />
      <AccountChooser />
    </>
  );
}

AppRegistry.registerComponent(appName, () => Root);
