import type { Clock, DeviceLocale } from '@/core/model';
import type { Database } from '@/db/types';
import type { Services } from '@/services/types';

/** Everything that an action touches, passed in so that tests control it. */
export interface AppContext extends Services {
  db: Database;
  clock: Clock;
  locale: DeviceLocale;
  newId: () => string;
}
