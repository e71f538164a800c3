export function BackupRuntime(): null {
  return null;
}
