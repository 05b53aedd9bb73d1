export interface SystemSettings {}
