import { runDueBackup } from '@/actions/backup/automatic';
import { syncNotifications } from '@/actions/reminders/syncing';
import { runInBackground } from '@/services/background';

import { openApp } from './openApp';

runInBackground(async () => {
  const app = await openApp();
  await syncNotifications(app);
  await runDueBackup(app);
});
