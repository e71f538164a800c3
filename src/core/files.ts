import type { ItemInput } from './model';

export function pathsOf({
  photos = [],
  attachments = [],
}: Partial<Pick<ItemInput, 'photos' | 'attachments'>>): string[] {
  return [
    ...photos.flatMap(({ filePath, thumbPath }) => [filePath, thumbPath]),
    ...attachments.map(({ filePath }) => filePath),
  ];
}
