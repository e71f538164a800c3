import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { AppContext } from '@/actions/context';
import {
  allowNotifications,
  openSystemPage,
  sendTestNotification,
} from '@/actions/reminders/delivery';
import type { NotificationStatus } from '@/actions/reminders/pass';
import { syncNotifications } from '@/actions/reminders/syncing';
import type { Day } from '@/core/model';
import type { TimeFormats } from '@/core/reminders/formats';
import { dayOf, shift } from '@/core/reminders/localTime';
import type { Reader } from '@/db/types';
import { useAction } from '@/hooks/useAction';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { useLiveRead } from '@/hooks/useLiveRead';
import { commonCopy } from '@/i18n/common';
import { premiumCopy } from '@/i18n/premium';
import { deliveryCopy as copy } from '@/i18n/remindersDelivery';
import { countOpenCustom } from '@/repositories/reminders/rows';
import { readLastCheck } from '@/repositories/reminders/lastCheck';
import { AppText } from '@/ui/AppText';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Disclosure } from '@/ui/Disclosure';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { showToast } from '@/ui/toast';

import { useNotificationStatus, useTimeFormats } from './hooks';

const ANDROID_PAGES = ['exactAlarms', 'unusedApps'] as const;

async function openNotificationSettings(app: AppContext): Promise<void> {
  if (app.notifier.systemPages.notifications) await openSystemPage(app, 'notifications');
  else showToast(copy.browserSettings);
}

const REMEDIES = {
  askable: { label: copy.allow, job: allowNotifications },
  denied: { label: copy.openSettings, job: openNotificationSettings },
  unknown: { label: commonCopy.retry, job: syncNotifications },
  unsupported: null,
};

/** Why a Premium owner would get no notification, and what to do about it. */
export function DeliveryWarning(): ReactElement | null {
  const app = useApp();
  const { run } = useAction();
  const access = useNotificationStatus()?.access;
  if (!access || access === 'granted' || access === 'needsPremium') return null;
  const remedy = REMEDIES[access];
  const actions = remedy
    ? [{ label: remedy.label, onPress: () => void run<unknown>(() => remedy.job(app)) }]
    : [];
  return (
    <Banner tone={access === 'askable' ? 'accent' : 'warning'} actions={actions}>
      {copy.off[access]}
    </Banner>
  );
}

async function onceHadReminders(sql: Reader): Promise<boolean> {
  return (await readLastCheck(sql)) !== null || (await countOpenCustom(sql)) > 0;
}

function PremiumBanner(): ReactElement | null {
  const hasLapsed = useLiveRead(onceHadReminders, []).data;
  if (hasLapsed === undefined) return null;
  return (
    <Banner
      tone={hasLapsed ? 'warning' : 'accent'}
      actions={[{ label: premiumCopy.see, onPress: () => router.push('/premium') }]}
    >
      {hasLapsed ? copy.lapsed : copy.off.needsPremium}
    </Banner>
  );
}

function reach(
  { lastArmed, firstUnarmed, isEndless }: NotificationStatus,
  today: Day,
  formats: TimeFormats,
): string {
  if (firstUnarmed === null) {
    if (isEndless) return copy.setForGood;
    return lastArmed ? copy.setThrough(formats.day(dayOf(lastArmed))) : copy.nothingToSend;
  }
  return dayOf(firstUnarmed) > today
    ? copy.setThrough(formats.day(dayOf(shift(firstUnarmed, -1, 'days'))))
    : copy.setUntil(formats.dayAndClock(firstUnarmed));
}

function reachAgain(
  { firstUnarmed, firstUnarmedAgain }: NotificationStatus,
  formats: TimeFormats,
): string | null {
  if (!firstUnarmedAgain || (firstUnarmed && firstUnarmed <= firstUnarmedAgain)) return null;
  return copy.onlyFirstAlerts(formats.day(dayOf(firstUnarmedAgain)));
}

function StatusLine({ status }: { status: NotificationStatus }): ReactElement {
  const app = useApp();
  const { run } = useAction();
  const [isOpen, setOpen] = useState(false);
  const { onlyWhileOpen, systemPages } = app.notifier;
  const pages = ANDROID_PAGES.filter((page) => systemPages[page]);
  const formats = useTimeFormats();
  const { today } = useOwnerSetup().scope;
  const extent = reach(status, today, formats);
  const shortfall = reachAgain(status, formats);
  const summary = status.failed ? copy.notAllSet : (shortfall ?? extent);
  const details = [
    summary !== extent && extent,
    shortfall && copy.noRoomAgain,
    status.firstUnarmed && copy.laterOnes,
    status.failed && copy.someFailed,
    onlyWhileOpen && copy.onlyWhileOpen,
    pages.length > 0 && copy.androidLimits,
  ].filter(Boolean);

  async function sendTest(): Promise<void> {
    await sendTestNotification(app);
    showToast(copy.testSent);
  }

  return (
    <Column gap="sm">
      <Disclosure
        small
        tone={status.failed ? 'warning' : 'muted'}
        title={summary}
        open={isOpen}
        onToggle={setOpen}
      >
        {details.length > 0 && <AppText variant="small">{details.join(' ')}</AppText>}
        {pages.map((page) => (
          <ListRow
            key={page}
            bare
            {...copy.pages[page]}
            onPress={() => void run(() => openSystemPage(app, page))}
          />
        ))}
        <Button variant="secondary" label={copy.sendTest} onPress={() => void run(sendTest)} />
      </Disclosure>
    </Column>
  );
}

/** Whether notifications will arrive, and for how long. */
export function DeliveryStatus(): ReactElement {
  const status = useNotificationStatus();
  if (!useOwnerSetup().premium) return <PremiumBanner />;
  return status?.access === 'granted' ? <StatusLine status={status} /> : <DeliveryWarning />;
}
