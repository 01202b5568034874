import { createNavigationContainerRef } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { PROJECT_ID } from '../../dev/emulators/settings.js';
import { createId } from '../../dev/factories/index.js';
import { createFakeServices } from '../../dev/fakes/createFakeServices.js';
import App from '../../src/App';
import { createPushGateway } from '../../src/services/createPushGateway';
import { closeTestClient, createTestClient } from './createTestClient.js';
import { recoverCorruptStreams } from './recoverCorruptStreams.js';
import { setUpAdminApp } from './setUpAdminApp.js';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

// Importing this module points the factories at the project that the Functions emulator serves.
setUpAdminApp(PROJECT_ID);

// All apps of a test share one tree, because `fireEvent` ignores every tree but the latest.
let instances = [];
let tree = null;

recoverCorruptStreams(() =>
  instances
    .filter(({ services }) => services.network.isConnected())
    .map(({ services }) => services.firebase),
);

function renderInstances() {
  const element = (
    <SafeAreaInsetsContext value={INSETS}>
      <View>
        {instances.map(({ id, services, navigationRef }) => (
          <View key={id} testID={id}>
            <App services={services} navigationRef={navigationRef} />
          </View>
        ))}
      </View>
    </SafeAreaInsetsContext>
  );
  if (tree) {
    tree.rerender(element);
  } else {
    tree = render(element);
  }
}

async function closeInstance(instance) {
  instances = instances.filter(other => other !== instance);
  renderInstances();
  await closeTestClient(instance.services.firebase);
}

afterEach(async () => {
  await Promise.all(instances.map(({ services }) => closeTestClient(services.firebase)));
  instances = [];
  tree = null;
});

/**
 * Renders the whole app against the emulators, signed in as `user` unless that is null.
 * `serviceOverrides` replace fakes. Call it once per user. Returns Testing Library's queries for
 * this app alone, with its `services` and the actions below.
 */
export async function renderApp(user, serviceOverrides = {}) {
  const deviceServices = { ...createFakeServices(), ...serviceOverrides };
  const firebase = serviceOverrides.firebase ?? (await createTestClient(user));
  const services = {
    ...deviceServices,
    firebase,
    pushGateway: createPushGateway({
      firebase,
      localNotifications: deviceServices.localNotifications,
    }),
  };
  const instance = { id: createId(), services, navigationRef: createNavigationContainerRef() };
  instances = [...instances, instance];
  renderInstances();
  const container = screen.getByTestId(instance.id);
  const queries = within(container);

  return {
    ...queries,
    container,
    services,

    /** Waits for the one enabled control whose label matches, and presses it. */
    async press(label) {
      // `getBy` would format the whole tree on each failed poll, which `findBy` does only once.
      await queries.findByLabelText(label);
      const control = await waitFor(() => {
        const element = queries.getByLabelText(label);
        expect(element).toBeEnabled();
        return element;
      });
      fireEvent.press(control);
    },

    /** Replaces the text of the field with that label. */
    async type(label, text) {
      fireEvent.changeText(await queries.findByLabelText(label), text);
    },

    /** Opens a screen directly, for a test that is not about the way there. */
    async navigate(name, params) {
      await waitFor(() => expect(instance.navigationRef.isReady()).toBe(true));
      act(() => instance.navigationRef.navigate(name, params));
    },

    setConnected(isConnected) {
      act(() => services.network.setConnected(isConnected));
    },

    goBack: () => act(() => instance.navigationRef.goBack()),

    close: () => closeInstance(instance),

    /** Ends this app and returns a new one, with the same device services and a new Firebase client. */
    async restart({ as = user, ...overrides } = {}) {
      await closeInstance(instance);
      return renderApp(as, { ...deviceServices, firebase: undefined, ...overrides });
    },
  };
}
