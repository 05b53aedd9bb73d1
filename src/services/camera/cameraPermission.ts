export interface CameraPermission {}
