export interface OutgoingFile {
  /** From `FileStore.handOut`, which gives the file its name on a phone. */
  uri: string;
  name: string;
  mime: string;
}

export interface Sharing {
  /** Opens the share sheet, which does not tell whether the owner went on. A browser downloads. */
  share: (file: OutgoingFile) => Promise<void>;
  /** Shows a document in the device's viewer. */
  open: (file: OutgoingFile) => Promise<void>;
}
