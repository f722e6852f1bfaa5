import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesContext.js';
import { isCloudInvoice, sumPrizes } from '../domain/claims.js';
import { planReminders } from '../domain/reminders.js';
import { useFormatters } from './useFormatters.js';
import { useHasActivePrizeAccount } from './useHasActivePrizeAccount.js';
import { useReminderSetting } from './useReminderSetting.js';
import { useToast } from './useToast.js';
import { useWins } from './useWins.js';

function buildDrawNotification({ periodId, timestampMs }, { t, formatters }) {
  return {
    id: `draw-${periodId}`,
    title: t('reminders.drawTitle', { period: formatters.formatPeriod(periodId) }),
    body: t('reminders.drawBody'),
    url: '/winning-numbers',
    timestampMs,
  };
}

function buildClaimNotification({ claimEnd, daysLeft, wins, timestampMs }, { t, formatters, hasPrizeAccount }) {
  const isPaidAutomatically = hasPrizeAccount && wins.every(({ invoice }) => isCloudInvoice(invoice));
  return {
    id: `claim-${claimEnd}-${daysLeft}`,
    title: t('reminders.claimTitle', { daysLeft, amount: formatters.formatMoney(sumPrizes(wins)) }),
    body: t(isPaidAutomatically ? 'reminders.checkAccountBody' : 'reminders.claimBody', {
      date: formatters.formatMonthDay(claimEnd),
    }),
    url: wins.length === 1 ? `/invoice/${wins[0].invoice.id}` : '/wins',
    timestampMs,
  };
}

const NOTIFICATION_BUILDERS = { draw: buildDrawNotification, claim: buildClaimNotification };

/** Keeps the scheduled notifications equal to the reminders that the unclaimed wins and coming draws need. */
export function useReminderSchedule() {
  const { t } = useTranslation('prizes');
  const formatters = useFormatters();
  const { localNotifications } = useServices();
  const { showError } = useToast();
  const { isKnown, isOn } = useReminderSetting();
  const { unclaimedWins, status } = useWins();
  const hasPrizeAccount = useHasActivePrizeAccount();
  const isReady = isKnown && status === 'ready';

  useEffect(() => {
    if (!isReady) return;
    const reminders = isOn ? planReminders(unclaimedWins, Date.now()) : [];
    const notifications = reminders.map((reminder) =>
      NOTIFICATION_BUILDERS[reminder.type](reminder, { t, formatters, hasPrizeAccount }),
    );
    localNotifications.replaceSchedule(notifications).catch(() => showError({ code: 'REMINDERS_NOT_SCHEDULED' }));
  }, [isReady, isOn, unclaimedWins, hasPrizeAccount, localNotifications, t, formatters, showError]);
}
