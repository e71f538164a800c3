export interface Network {
  /** False only where the device knows that it has no connection. */
  isOnline: () => Promise<boolean>;
}
