import {Linking} from 'react-native';
import type {SystemSettings} from './systemSettings';

export const iosSystemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
  openAppUpdates: () => Linking.openURL('itms-apps://apps.apple.com/updates'),
};
