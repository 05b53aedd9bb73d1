import type {TemporaryFiles} from './temporaryFiles';

export const iosTemporaryFiles: TemporaryFiles = {};
