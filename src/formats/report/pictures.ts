import { markup, type Markup } from '@/core/reports/markup';
import type { Picture } from '@/core/reports/model';
import { reportCopy } from '@/i18n/reports';

/** Leaves a place for a picture in the text. */
export type PlacePicture = (picture: Picture) => Markup;

export interface PicturedPage {
  /** As often as they are shown. */
  pictures: Picture[];
  /** What the document takes at most as UTF-8, apart from the pictures' data. */
  bytes: number;
  /** `jpegs` holds base64 by path; one that is absent prints as missing. */
  html: (jpegs: ReadonlyMap<string, string | null>) => string;
}

// No text can be mistaken for it, since text is escaped.
const PLACE = /<place (\d+)>/g;

function pictureHtml(jpeg?: string | null): string {
  // Base64 has nothing to escape, and is most of the document.
  return jpeg
    ? `<img class="photo" alt="" src="data:image/jpeg;base64,${jpeg}">`
    : markup`<span class="photo quiet">${reportCopy.printed.photoMissing}</span>`.source;
}

/** The text comes first, since its size decides how much room the pictures have. */
export function withPictures(write: (place: PlacePicture) => string): PicturedPage {
  const pictures: Picture[] = [];
  const source = write((picture) => ({ source: `<place ${pictures.push(picture) - 1}>` }));
  const tagBytes = Math.max(pictureHtml('=').length, pictureHtml().length);
  return {
    pictures,
    bytes: new TextEncoder().encode(source).length + pictures.length * tagBytes,
    html(jpegs) {
      const placed = pictures.map(({ path }) => jpegs.get(path));
      return source.replace(PLACE, (_, at: string) => pictureHtml(placed[Number(at)]));
    },
  };
}
