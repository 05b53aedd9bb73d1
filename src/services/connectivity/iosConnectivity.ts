import NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from './connectivity';

// By default netinfo requests a third-party URL every minute.
NetInfo.configure({reachabilityShouldRun: () => false});

export const iosConnectivity: Connectivity = {
  async isOnline() {
    // fetch() can return a state cached before the app was suspended.
    const {isConnected} = await NetInfo.refresh();
    // Null means unknown, and then the request itself decides.
    return isConnected !== false;
  },
};
