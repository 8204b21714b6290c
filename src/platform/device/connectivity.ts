import { addEventListener, configure } from '@react-native-community/netinfo';

import type { ConnectivityService } from '../services';

export const connectivity: ConnectivityService = {
  subscribe(listener) {
    // By default NetInfo polls a Google URL to test reachability.
    configure({ reachabilityShouldRun: () => false });
    // An unknown state counts as online, so that a request decides.
    return addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};
