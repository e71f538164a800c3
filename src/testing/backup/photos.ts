import type { AppContext } from '@/actions/context';
import { writeNewFile } from '@/actions/backup/staging';
import { withFiles } from '@/actions/files/release';
import { dayAt } from '@/core/days';

import { fill } from '../fill';
import { GENERATED_PROPERTIES, generateSeeds } from '../generate';
import { seededRandom } from '../random';

// About the sizes of a stored photo and of its thumbnail.
const PHOTO_BYTES = 250_000;
const THUMB_BYTES = 15_000;

/** Generated items that each have a photo's two files, filled with noise. */
export function fillWithPhotos(context: AppContext, count: number, seed: number): Promise<void> {
  const { below } = seededRandom(seed);
  const noise = Uint8Array.from({ length: PHOTO_BYTES + count }, () => below(256));
  return withFiles(context, async (hold) => {
    const store = async (from: number, length: number): Promise<string> =>
      (
        await writeNewFile(hold, 'stored', 'jpg', ({ write }) =>
          write(noise.slice(from, from + length)),
        )
      ).path;
    const seeds = generateSeeds(count, seed, dayAt(context.clock.now()));
    for (const [index, item] of seeds.entries()) {
      const filePath = await store(index, PHOTO_BYTES);
      const thumbPath = await store(index, THUMB_BYTES);
      item.photos = [{ filePath, thumbPath, width: 1400, height: 1050 }];
    }
    await fill(context, seeds, GENERATED_PROPERTIES);
  });
}

/** The inventories that both benchmarks back up. */
export const BACKUP_SIZES = [
  { items: 100, photos: true },
  { items: 1000, photos: true },
  { items: 1000, photos: false },
  { items: 10_000, photos: false },
];
