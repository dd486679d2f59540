import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // NetInfo polls a Google server to compute `isInternetReachable`, which the app does not read.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribeToConnectivity(listener) {
      // `isConnected` is null while the state is unknown, and requests may succeed then.
      return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
    },
  };
}
