/** Receives a ratio from 0 to 1. Throwing from it stops the operation. */
export type ProgressListener = (ratio: number) => void;

export function ignoreProgress(): void {}

/** Maps one step's progress onto the range startRatio to endRatio of the whole. */
export function scaleProgress(
  onProgress: ProgressListener,
  startRatio: number,
  endRatio: number,
): ProgressListener {
  return ratio => onProgress(startRatio + ratio * (endRatio - startRatio));
}
