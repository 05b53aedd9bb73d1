import type {AmountCandidate} from '../../domain/receipts/findAmountCandidates';

export type ImageSource = 'camera' | 'library';

export type ScanFailure = 'captureFailed' | 'unreadableImage';

export type ScanState =
  /** failure is the outcome of the previous attempt. */
  | {status: 'idle'; failure?: ScanFailure}
  /** The camera is capturing, or the photo picker is open or loading its photo. */
  | {status: 'acquiring'; source: ImageSource}
  | {status: 'reading'; source: ImageSource}
  | {
      status: 'found';
      source: ImageSource;
      total: AmountCandidate;
      otherCandidates: AmountCandidate[];
    };

export function isLibraryScan(scan: ScanState): boolean {
  return scan.status !== 'idle' && scan.source === 'library';
}

export function isScanInProgress(scan: ScanState): boolean {
  return scan.status === 'acquiring' || scan.status === 'reading';
}

/** Includes a capture in progress, which stopping the session would abort. */
export function isCameraNeeded(scan: ScanState): boolean {
  return (
    scan.status === 'idle' ||
    (scan.status === 'acquiring' && scan.source === 'camera')
  );
}
