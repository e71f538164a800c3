export type Connection = 'none' | 'metered' | 'unmetered';

export interface Network {
  /** False only where the device knows that it has no connection. */
  isOnline: () => Promise<boolean>;
  /** Mobile data, or any other connection that the system says may cost money. */
  isMetered: () => Promise<boolean>;
  /** Gives the function that ends the listening. */
  onChange: (listener: (connection: Connection) => void) => () => void;
}
