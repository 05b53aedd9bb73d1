import type {FileSharing} from './fileSharing';

export const iosFileSharing: FileSharing = {};
