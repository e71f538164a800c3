import { checkEntitlement } from '@/actions/premium';
import { runInBackground } from '@/services/background';
import { createTestContext } from '@/testing/context';
import { addReminder } from '@/testing/reminders/fill';

import '../backgroundWork';
import { openApp } from '../openApp';

jest.mock('@/services/background', () => ({ runInBackground: jest.fn() }));
jest.mock('../openApp', () => ({ openApp: jest.fn() }));

const [[job]] = runInBackground.mock.calls;

test('a background run keeps the notifications of a subscription that has renewed', async () => {
  const app = await createTestContext({ now: '2027-01-06T12:00' });
  const paidUntil = (validUntil) => async () => ({ premium: true, paymentRef: 'a', validUntil });
  app.billing.entitlement = paidUntil('2027-02-01T00:00:00Z');
  await checkEntitlement(app);
  await addReminder(app, { title: 'Bins', day: '2027-02-20' });
  app.clock.set('2027-02-03T12:00');
  app.billing.entitlement = paidUntil('2027-03-01T00:00:00Z');
  openApp.mockResolvedValue(app);
  await job();
  expect(await app.notifier.pending()).toMatchObject([{ title: 'Bins' }]);
});
