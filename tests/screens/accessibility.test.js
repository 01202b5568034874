import { isHiddenFromAccessibility, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createTestUser } from '../../dev/factories/index.js';
import { managerRoutes } from '../../src/features/manager/routes';
import { playerRoutes } from '../../src/navigation/playerRoutes';
import { SIZES } from '../../src/theme';
import { renderApp } from '../support/renderApp.js';
import { SCREEN_CATALOG, seedCatalogData } from '../support/screenCatalog.js';

function findControls(app) {
  return app.container.findAll(
    node =>
      typeof node.type === 'string' &&
      Boolean(node.props.onClick || node.props.onPress || node.props.onChangeText) &&
      !isHiddenFromAccessibility(node),
  );
}

function getViolations({ type, props }) {
  const label = props['aria-label'] ?? props.accessibilityLabel;
  const { minHeight = 0, height = 0 } = StyleSheet.flatten(props.style) ?? {};
  return [
    !label && 'has no label',
    type !== 'TextInput' && !(props.role ?? props.accessibilityRole) && 'has no role',
    Math.max(minHeight, height) < SIZES.touchTarget && `is under ${SIZES.touchTarget} points high`,
  ]
    .filter(Boolean)
    .map(violation => `${type} "${label}" ${violation}`);
}

async function waitUntilLoaded(app) {
  await waitFor(() => {
    expect(findControls(app)).not.toHaveLength(0);
    expect(app.queryAllByLabelText('Loading')).toHaveLength(0);
  });
}

async function expectAccessibleControls(app) {
  await waitUntilLoaded(app);
  expect(findControls(app).flatMap(getViolations)).toEqual([]);
}

it('has a catalog entry for every route', () => {
  const routeNames = Object.keys({ ...playerRoutes, ...managerRoutes });
  expect(Object.keys(SCREEN_CATALOG)).toEqual(expect.arrayContaining(routeNames));
});

describe('every control has a role, a label and a full touch target', () => {
  let data;

  beforeAll(async () => {
    data = await seedCatalogData();
  });

  it('on SignIn', async () => {
    await expectAccessibleControls(await renderApp(null));
  });

  it('on CreateProfile', async () => {
    await expectAccessibleControls(await renderApp(await createTestUser({ hasProfile: false })));
  });

  it.each(Object.keys(SCREEN_CATALOG))('on %s', async screenName => {
    const app = await renderApp(data.user);
    if (screenName in managerRoutes) {
      await app.navigate(...SCREEN_CATALOG.Console(data));
      await app.findByLabelText('Pitches');
    }
    await app.navigate(...SCREEN_CATALOG[screenName](data));
    await expectAccessibleControls(app);
  });
});
