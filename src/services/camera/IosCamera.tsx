export function IosCamera(): null {
  return null;
}
