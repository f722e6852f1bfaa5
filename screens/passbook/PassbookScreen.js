import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { SearchField } from '../../components/SearchField.js';
import { GUTTER, SPACING } from '../../constants/layout.js';
import { useMonthSummaries } from '../../hooks/useMonthSummaries.js';
import { EmptyPassbook } from './EmptyPassbook.js';
import { MonthInvoices } from './MonthInvoices.js';
import { SearchResults } from './SearchResults.js';

export function PassbookScreen() {
  const { t } = useTranslation('passbook');
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const monthSummaries = useMonthSummaries();
  const hasInvoices = Object.keys(monthSummaries).length > 0;

  const actions = (
    <>
      <IconButton
        variant="outlined"
        icon="trophy-outline"
        label={t('prizes:numbers.title')}
        onPress={() => router.navigate('/winning-numbers')}
      />
      {hasInvoices && (
        <IconButton
          variant="outlined"
          icon="pie-chart-outline"
          label={t('analysis')}
          onPress={() => router.navigate('/analysis')}
        />
      )}
      <IconButton
        variant="filled"
        icon="add"
        label={t('manualEntry:title')}
        onPress={() => router.navigate('/manual-entry')}
      />
    </>
  );

  return (
    <Screen isTab isScrollable={false} title={t('common:tabs.passbook')} actions={actions}>
      <View style={styles.search}>
        <SearchField placeholder={t('searchPlaceholder')} value={searchText} onChangeText={setSearchText} />
      </View>
      {query !== '' && <SearchResults query={query} />}
      {query === '' && (hasInvoices ? <MonthInvoices monthSummaries={monthSummaries} /> : <EmptyPassbook />)}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: SPACING.md },
});
