import { runDueBackup } from '@/actions/backup/automatic';
import { checkEntitlement } from '@/actions/premium';
import { syncNotifications } from '@/actions/reminders/syncing';
import { runInBackground } from '@/services/background';

import { openApp } from './openApp';

runInBackground(async () => {
  const app = await openApp();
  // Otherwise a subscription that has renewed unseen would end here, and its notifications with it.
  await checkEntitlement(app);
  await syncNotifications(app);
  await runDueBackup(app);
});
