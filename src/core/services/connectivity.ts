import NetInfo from "@react-native-community/netinfo";

export interface Connectivity {
  isOnline(): boolean;
  /** Calls `listener` whenever `isOnline` changes. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

/** Reports the device as online while the API at `apiUrl` is reachable, or not yet probed. */
export function createDeviceConnectivity(apiUrl: string): Connectivity {
  const listeners = new Set<() => void>();
  let isOnline = true;

  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: "GET",
    // Any status proves connectivity; a failing server is reported by the request that meets it.
    reachabilityTest: () => Promise.resolve(true),
    useNativeReachability: false,
  });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const wasOnline = isOnline;
    isOnline = isConnected !== false && isInternetReachable !== false;
    if (isOnline !== wasOnline) listeners.forEach((listener) => listener());
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
