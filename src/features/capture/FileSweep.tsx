export function FileSweep(): null {
  return null;
}
