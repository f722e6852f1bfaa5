/** The icon and tone of each `getInvoiceOutcome` result. */
export const OUTCOME_STYLES = {
  unclaimed: { icon: 'trophy', tone: 'gold' },
  claimed: { icon: 'checkmark-circle', tone: 'green' },
  expired: { icon: 'time-outline', tone: 'neutral' },
  ineligible: { icon: 'alert-circle-outline', tone: 'neutral' },
  noWin: { icon: 'remove-circle-outline', tone: 'neutral' },
  cloudUnchecked: { icon: 'cloud-outline', tone: 'neutral' },
  pending: { icon: 'hourglass-outline', tone: 'accent' },
  unchecked: { icon: 'cloud-download-outline', tone: 'orange' },
  void: { icon: 'ban-outline', tone: 'red' },
  donated: { icon: 'heart-outline', tone: 'pink' },
};
