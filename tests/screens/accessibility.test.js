import { isHiddenFromAccessibility, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createTestUser } from '../../dev/factories/index.js';
import { managerRoutes } from '../../src/features/manager/routes';
import { playerRoutes } from '../../src/navigation/playerRoutes';
import { SIZES } from '../../src/theme';
import { renderApp } from '../support/renderApp.js';
import { SCREEN_CATALOG, seedCatalogData } from '../support/screenCatalog.js';

const CATALOG_TIMEOUT_MS = 180_000;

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

async function findViolations(app) {
  await waitUntilLoaded(app);
  return findControls(app).flatMap(getViolations);
}

it('has a catalog entry for every route', () => {
  const routeNames = Object.keys({ ...playerRoutes, ...managerRoutes });
  expect(Object.keys(SCREEN_CATALOG)).toEqual(expect.arrayContaining(routeNames));
});

describe('every control has a role, a label and a full touch target', () => {
  it('on SignIn', async () => {
    expect(await findViolations(await renderApp(null))).toEqual([]);
  });

  it('on CreateProfile', async () => {
    const app = await renderApp(await createTestUser({ hasProfile: false }));
    expect(await findViolations(app)).toEqual([]);
  });

  it(
    'on each screen of the catalog',
    async () => {
      const data = await seedCatalogData();
      const app = await renderApp(data.user);
      const violations = [];
      for (const [screenName, getRoute] of Object.entries(SCREEN_CATALOG)) {
        const [routeName, params] = getRoute(data);
        await app.navigate(routeName, params);
        violations.push(...(await findViolations(app)).map(text => `${screenName}: ${text}`));
        if (routeName in playerRoutes) {
          app.goBack();
        }
      }
      expect(violations).toEqual([]);
    },
    CATALOG_TIMEOUT_MS,
  );
});
