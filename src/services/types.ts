import type { Assistant } from './assistant/types';
import type { Billing } from './billing/types';
import type { Drive } from './drive/types';
import type { FileStore } from './files/types';
import type { Images } from './images/types';
import type { Network } from './network/types';
import type { Notifier } from './notifier/types';
import type { Printer } from './printer/types';
import type { ProductLookup } from './productLookup/types';
import type { Sharing } from './sharing/types';

/** The outside world, as actions see it. */
export interface Services {
  assistant: Assistant;
  billing: Billing;
  drive: Drive;
  files: FileStore;
  images: Images;
  network: Network;
  notifier: Notifier;
  printer: Printer;
  productLookup: ProductLookup;
  sharing: Sharing;
}
