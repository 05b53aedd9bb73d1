import type {ReactElement} from 'react';
import {Notice} from '../ui/Notice';
import type {ScanFailure} from './scanState';

const MESSAGES: Record<ScanFailure, string> = {
  captureFailed: 'Couldn’t take the photo. Try again.',
  unreadableImage: 'Couldn’t read that photo. Try another.',
};

export function ScanFailureNotice({
  failure,
}: {
  failure: ScanFailure;
}): ReactElement {
  return <Notice tone="negative" message={MESSAGES[failure]} />;
}
