import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // By default NetInfo polls a third-party address. Without that, only `isConnected` is reliable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the connection type is unknown.
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
