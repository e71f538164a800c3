import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { pickImages } from './gallery';
import type { Disk, Lifetime, Place } from './types';

// Looked up on each use and never saved: iOS moves the app's folder on updates.
const folder = (lifetime: Lifetime): Directory =>
  new Directory(lifetime === 'stored' ? Paths.document : Paths.cache, 'files');

const fileAt = ({ lifetime, name }: Place): File => new File(folder(lifetime), name);

function newFileAt(place: Place): File {
  folder(place.lifetime).create({ idempotent: true });
  return fileAt(place);
}

export const disk: Disk = {
  async create(place) {
    const file = newFileAt(place);
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    return { write: async (chunk) => handle.writeBytes(chunk), close: async () => handle.close() };
  },

  adopt: (place, uri) => new File(uri).move(newFileAt(place)),

  async pick(place, types) {
    // A copy, because a cloud provider's own file may not allow seeking.
    const { assets } = await getDocumentAsync({ type: [...types], copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    await disk.adopt(place, asset.uri);
    return { name: asset.name, size: fileAt(place).size };
  },

  pickImages,

  async uri(place) {
    const file = fileAt(place);
    return file.exists ? file.uri : null;
  },

  async size(place) {
    const file = fileAt(place);
    return file.exists ? file.size : null;
  },

  async open(place) {
    const file = fileAt(place);
    const handle = file.open(FileMode.ReadOnly);
    return {
      size: file.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: async () => handle.close(),
    };
  },

  async list(lifetime) {
    const directory = folder(lifetime);
    // Plain records: `list` would make a native object for each file.
    return directory.exists ? directory.listAsRecords().map(({ uri }) => Paths.basename(uri)) : [];
  },

  async remove(place) {
    const file = fileAt(place);
    const entry = file.exists ? file : new Directory(folder(place.lifetime), place.name);
    if (entry.exists) entry.delete();
  },

  async handOut(place, outbox, name) {
    const directory = new Directory(folder(outbox.lifetime), outbox.name);
    directory.create({ intermediates: true });
    const named = new File(directory, name);
    await (place.lifetime === 'temporary' ? fileAt(place).move(named) : fileAt(place).copy(named));
    return named.uri;
  },
};
