import type {SystemSettings} from './systemSettings';

export const iosSystemSettings: SystemSettings = {};
