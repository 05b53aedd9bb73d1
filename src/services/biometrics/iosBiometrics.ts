import type {Biometrics} from './biometrics';

export const iosBiometrics: Biometrics = {};
