import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise poll a Google address. Our own requests show whether the API can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchNetwork(report: (online: boolean) => void): void {
  NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false));
}
