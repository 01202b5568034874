import { mergeConfig } from '@react-native/metro-config';
import phoneConfig from '../../../metro.config.js';

/** Selects the web platform. No other module is mapped: stand-ins reach the app as services. */
function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    { ...context, preferNativePlatform: false },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

export function createWebMetroConfig() {
  return mergeConfig(phoneConfig, {
    watchFolders: [phoneConfig.projectRoot],
    reporter: { update() {} },
    resolver: {
      platforms: ['web'],
      resolverMainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: [],
      resolveRequest,
    },
    serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
    transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
  });
}
