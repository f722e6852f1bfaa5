import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { useCachedQuery } from '../../hooks/useCachedQuery.js';
import { getExtraDraws, getExtraWins } from '../../store/rewards/api.js';
import { selectUser } from '../../store/session/slice.js';

function matchesDraw({ number, date, periodId }, draw) {
  const isInMonth = date ? date.startsWith(draw.monthKey) : periodId === draw.periodId;
  return isInMonth && draw.numbers.includes(number.slice(-3));
}

/** Says that an invoice won coins, or why its match earned none. Only the server knows which of the two applies. */
export function InvoiceExtraPrize({ invoice }) {
  const { t } = useTranslation('rewards');
  const queryOptions = { skip: useSelector(selectUser) === null };
  const { draws = [] } = useCachedQuery(getExtraDraws, undefined, queryOptions).data ?? {};
  const winsQuery = useCachedQuery(getExtraWins, undefined, queryOptions);
  const win = winsQuery.data?.wins.find(({ invoiceId }) => invoiceId === invoice.id);
  // Cached wins can be older than the draw.
  const areWinsCurrent = winsQuery.isSuccess && !winsQuery.isFetching;
  if (!win && !(areWinsCurrent && draws.some((draw) => matchesDraw(invoice, draw)))) return null;

  return (
    <ListGroup>
      <ListRow
        icon="sparkles-outline"
        tone={win ? 'purple' : 'neutral'}
        title={win ? t('extra.won', { coins: win.prizeCoins }) : t('extra.notEntered')}
        subtitle={t(win ? 'extra.wonSubtitle' : 'extra.notEnteredReason')}
        onPress={win && (() => router.navigate('/coins'))}
      />
    </ListGroup>
  );
}
