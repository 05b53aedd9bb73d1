export function useScanImageCleanup(): void {}
