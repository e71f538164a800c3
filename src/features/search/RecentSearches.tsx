// Mounted under the field while it is empty and has been focused.

export function RecentSearches(_props: { onPick: (text: string) => void }): null {
  return null;
}
