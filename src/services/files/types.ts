export interface FileReader {
  size: number;
  /** Gives fewer bytes only at the end of the file. */
  read: (offset: number, length: number) => Promise<Uint8Array<ArrayBuffer>>;
  close: () => Promise<void>;
}

export interface FileWriter {
  /** Appends. Wait for each chunk before the next. */
  write: (chunk: Uint8Array) => Promise<void>;
  /** Call it after a failure too. The file is complete once it resolves. */
  close: () => Promise<void>;
}

export interface PickedFile {
  /** A temporary file. */
  path: string;
  name: string;
  size: number;
}

/** Stored files are in the document directory, for rows to name. Temporary ones are in the cache. */
export type Lifetime = 'stored' | 'temporary' | 'reserve';

/** Room that the app keeps for itself, since even a delete needs some. None of these throws. */
export interface Reserve {
  keep: () => Promise<void>;
  spend: () => Promise<void>;
  /** False on a storage that is full or nearly so. */
  hasRoomBeside: () => Promise<boolean>;
}

/** Keeps files from being removed while a job uses them. Every new file starts in a hold. */
export interface FileHold {
  /** An empty file under a fresh name. The extension has no dot. */
  create: (lifetime: Lifetime, extension: string) => Promise<FileWriter & { path: string }>;
  /** Moves in a file that a library made, and gives its fresh path. */
  adopt: (lifetime: Lifetime, extension: string, uri: string) => Promise<string>;
  /** Opens the document picker for these media types. Null if the owner cancels. */
  pick: (types: readonly string[]) => Promise<PickedFile | null>;
  /** Opens the gallery. A browser ignores the limit. */
  pickImages: (limit: number) => Promise<PickedFile[]>;
  keep: (paths: readonly string[]) => void;
  /** Call it before reading the rows that name the files. */
  keepAllStored: () => void;
  /** Gives the paths that may now be unused. `withFiles` and `endHold` call it and remove those. */
  end: () => string[];
}

/** Files by relative path. A file never changes once it is written. */
export interface FileStore {
  hold: () => FileHold;
  reserve: Reserve;
  /** Those of the paths that nobody holds. The others come back when their hold ends. */
  unheld: (paths: readonly string[]) => string[];
  /** For display and for other libraries; never store it. Null if the file is missing. */
  uri: (path: string) => Promise<string | null>;
  /** In bytes. Null if the file is missing. */
  size: (path: string) => Promise<number | null>;
  /** Refuses if the file is missing. */
  open: (path: string) => Promise<FileReader>;
  list: (lifetime: Lifetime) => Promise<string[]>;
  /** Heeds neither holds nor rows, so actions go through `releaseFiles`. */
  remove: (path: string) => Promise<void>;
  /**
   * A URI that lasts until the next launch, since another app may read it late. This uses up a
   * temporary file.
   */
  handOut: (path: string, name: string) => Promise<string>;
}

export interface Place {
  lifetime: Lifetime;
  name: string;
}

/** The part of a store that differs by platform. */
export interface Disk {
  create: (place: Place) => Promise<FileWriter>;
  adopt: (place: Place, uri: string) => Promise<void>;
  pick: (place: Place, types: readonly string[]) => Promise<Omit<PickedFile, 'path'> | null>;
  pickImages: (limit: number) => Promise<{ uri: string; name: string }[]>;
  uri: (place: Place) => Promise<string | null>;
  size: (place: Place) => Promise<number | null>;
  open: (place: Place) => Promise<FileReader>;
  list: (lifetime: Lifetime) => Promise<string[]>;
  remove: (place: Place) => Promise<void>;
  /** `outbox` is a free temporary place. */
  handOut: (place: Place, outbox: Place, name: string) => Promise<string>;
}
