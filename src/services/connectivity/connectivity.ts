import {AppError} from '../../domain/AppError';

export interface Connectivity {
  isOnline(): Promise<boolean>;
}

/** Throws an AppError with code 'offline' when the phone has no connection. */
export async function assertOnline(connectivity: Connectivity): Promise<void> {
  if (!(await connectivity.isOnline())) {
    throw new AppError('offline', 'The device has no network connection');
  }
}
