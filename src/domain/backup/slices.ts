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

/** Maps the index ranges of itemCount items, and yields to the event loop between them. */
export async function mapSlices<Result>(
  itemCount: number,
  sliceLength: number,
  mapSlice: (startIndex: number, endIndex: number) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let startIndex = 0; startIndex < itemCount; startIndex += sliceLength) {
    // A resolved promise would not do: microtasks run before pending events.
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    const endIndex = Math.min(startIndex + sliceLength, itemCount);
    results.push(await mapSlice(startIndex, endIndex));
  }
  return results;
}
