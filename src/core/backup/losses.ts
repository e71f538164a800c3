import type { Item } from '../model';

/** What one item loses if a backup is restored without its damaged files. */
export interface Loss {
  itemId: string;
  itemName: string;
  photos: number;
  attachmentNames: string[];
}

/** A damaged thumbnail loses nothing, since its photo stands in for it. */
export function withoutDamaged(item: Item, damaged: ReadonlySet<string>): Item {
  const isIntact = ({ filePath }: { filePath: string }): boolean => !damaged.has(filePath);
  return {
    ...item,
    photos: item.photos
      .filter(isIntact)
      .map((photo) =>
        damaged.has(photo.thumbPath) ? { ...photo, thumbPath: photo.filePath } : photo,
      ),
    attachments: item.attachments.filter(isIntact),
  };
}

export function lossesOf(items: readonly Item[], damaged: ReadonlySet<string>): Loss[] {
  const isDamaged = ({ filePath }: { filePath: string }): boolean => damaged.has(filePath);
  return items
    .map(({ id, name, photos, attachments }) => ({
      itemId: id,
      itemName: name,
      photos: photos.filter(isDamaged).length,
      attachmentNames: attachments.filter(isDamaged).map((each) => each.name),
    }))
    .filter(({ photos, attachmentNames }) => photos + attachmentNames.length > 0);
}
