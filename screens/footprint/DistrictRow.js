import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ColorSwatch } from '../../components/ColorSwatch.js';
import { ListRow } from '../../components/ListRow.js';
import { Text } from '../../components/Text.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { COUNTIES_BY_CODE } from '../../domain/districts/districts.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { getShade } from './shades.js';
import { useRegionNames } from './useRegionNames.js';

/** A district with its spending, which opens its invoices. `visits` is undefined for one that was never visited. */
export function DistrictRow({ district, visits, isSelected }) {
  const { t } = useTranslation('footprint');
  const theme = useTheme();
  const { formatMoney } = useFormatters();
  const { getName, getShortName } = useRegionNames();
  const visitText = visits ? t('passbook:invoiceCount', { count: visits.count }) : t('notVisited');

  return (
    <ListRow
      leading={<ColorSwatch {...getShade(theme, visits?.count)} />}
      title={getName(district)}
      lineCount={1}
      subtitle={isSelected ? `${getShortName(COUNTIES_BY_CODE[district.countyCode])} · ${visitText}` : visitText}
      trailing={
        visits && (
          <Text weight="600" isNumeric>
            {formatMoney(visits.total)}
          </Text>
        )
      }
      style={isSelected && { backgroundColor: theme.colors.accentTint }}
      onPress={visits && (() => router.navigate(`/footprint/${district.code}`))}
    />
  );
}
