export function ScanToFind(_props: { onScanned: (searchText: string) => void }): null {
  return null;
}
