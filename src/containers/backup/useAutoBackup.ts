export function useAutoBackup(): void {}
