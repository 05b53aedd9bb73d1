/** Maps the index ranges of itemCount items, and yields to the event loop between them. */
export async function mapChunks<Result>(
  itemCount: number,
  chunkLength: number,
  mapChunk: (startIndex: number, endIndex: number) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let startIndex = 0; startIndex < itemCount; startIndex += chunkLength) {
    // A resolved promise would not do: microtasks run before pending events.
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    const endIndex = Math.min(startIndex + chunkLength, itemCount);
    results.push(await mapChunk(startIndex, endIndex));
  }
  return results;
}
