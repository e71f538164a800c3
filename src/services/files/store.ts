import { Refusal } from '@/core/refusal';
import { captureCopy } from '@/i18n/capture';

import { isTemporary, pathAt, placeOf, safeFileName } from './paths';
import { reserveOn } from './reserve';
import type { Disk, FileHold, FileStore, Lifetime, PickedFile, Place } from './types';

interface Held {
  paths: Set<string>;
  allStored: boolean;
}

export function storeOn(disk: Disk, newId: () => string): FileStore {
  const outbox: Held = { paths: new Set(), allStored: false };
  const holds = new Set([outbox]);

  function reserve(held: Held, lifetime: Lifetime, extension: string): Place & { path: string } {
    const name = `${newId()}.${/^[a-z\d]{1,8}$/i.test(extension) ? extension : 'bin'}`;
    const path = pathAt(lifetime, name);
    held.paths.add(path);
    return { lifetime, name, path };
  }

  function hold(): FileHold {
    const held: Held = { paths: new Set(), allStored: false };
    holds.add(held);
    return {
      async create(lifetime, extension) {
        const place = reserve(held, lifetime, extension);
        return { ...(await disk.create(place)), path: place.path };
      },
      async adopt(lifetime, extension, uri) {
        const place = reserve(held, lifetime, extension);
        await disk.adopt(place, uri);
        return place.path;
      },
      async pick(types) {
        const place = reserve(held, 'temporary', 'bin');
        const picked = await disk.pick(place, types);
        return picked && { ...picked, path: place.path };
      },
      async pickImages(limit) {
        const picked: PickedFile[] = [];
        for (const { uri, name } of await disk.pickImages(limit)) {
          const place = reserve(held, 'temporary', 'jpg');
          await disk.adopt(place, uri);
          picked.push({ path: place.path, name, size: (await disk.size(place)) ?? 0 });
        }
        return picked;
      },
      keep: (paths) => paths.forEach((path) => held.paths.add(path)),
      keepAllStored: () => void (held.allStored = true),
      end() {
        holds.delete(held);
        return [...held.paths];
      },
    };
  }

  function isFree(path: string): boolean {
    for (const held of holds) {
      if (held.allStored && !isTemporary(path)) held.paths.add(path);
      if (held.paths.has(path)) return false;
    }
    return true;
  }

  async function ask<T>(path: string, question: (place: Place) => Promise<T>): Promise<T | null> {
    const place = placeOf(path);
    return place && question(place);
  }

  async function existing(path: string): Promise<Place> {
    const place = placeOf(path);
    if (!place || (await disk.size(place)) === null) throw new Refusal(captureCopy.fileMissing);
    return place;
  }

  return {
    hold,
    reserve: reserveOn(disk),
    unheld: (paths) => paths.filter(isFree),
    uri: (path) => ask(path, disk.uri),
    size: (path) => ask(path, disk.size),
    async open(path) {
      // Looking for the file first would double the cost of reading many small ones.
      const opened = await ask(path, disk.open).catch(() => null);
      return opened ?? disk.open(await existing(path));
    },
    list: async (lifetime) => (await disk.list(lifetime)).map((name) => pathAt(lifetime, name)),
    remove: async (path) => void (await ask(path, disk.remove)),
    handOut: async (path, name) =>
      disk.handOut(await existing(path), reserve(outbox, 'temporary', 'out'), safeFileName(name)),
  };
}
