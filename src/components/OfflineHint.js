import { useIsOffline } from '../store/connectivitySlice';
import { Text } from './Text';

/** Says why an action is disabled: "You're offline. Reconnect to <action>." Renders nothing online. */
export function OfflineHint({ action }) {
  return useIsOffline() ? (
    <Text variant="caption" color="warning" align="center" maxFontSizeMultiplier={1.4}>
      {`You're offline. Reconnect to ${action}.`}
    </Text>
  ) : null;
}
