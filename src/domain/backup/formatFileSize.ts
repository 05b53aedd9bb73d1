/** Returns "52 KB" or "3.9 MB", in the decimal units that iOS uses. */
export function formatFileSize(
  sizeBytes: number,
  decimalSeparator: string,
): string {
  const sizeKilobytes = Math.ceil(sizeBytes / 1000);
  return sizeKilobytes < 1000
    ? `${sizeKilobytes} KB`
    : `${(sizeKilobytes / 1000).toFixed(1).replace('.', decimalSeparator)} MB`;
}
