export interface TemporaryFiles {}
