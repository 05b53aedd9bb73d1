export interface CameraProps {}
