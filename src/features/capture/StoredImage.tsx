// Fills its parent.

export function StoredImage(_props: {
  path: string;
  label: string | null;
  fit?: 'cover' | 'contain';
}): null {
  return null;
}
