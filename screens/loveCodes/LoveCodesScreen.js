import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MemberGate } from '../../components/MemberGate.js';
import { QueryContent } from '../../components/QueryContent.js';
import { Screen } from '../../components/Screen.js';
import { SearchField } from '../../components/SearchField.js';
import { GUTTER, SPACING } from '../../constants/layout.js';
import { useCachedQuery } from '../../hooks/useCachedQuery.js';
import { loveCodesApi } from '../../store/loveCodes/api.js';
import { LoveCodeList } from './LoveCodeList.js';

function LoveCodes() {
  const { t } = useTranslation('loveCodes');
  const query = useCachedQuery(loveCodesApi.endpoints.getLoveCodes);
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText.trim());

  return (
    <Screen title={t('title')} isScrollable={false}>
      <View style={styles.content}>
        <SearchField placeholder={t('search')} value={searchText} onChangeText={setSearchText} />
        <QueryContent query={query}>
          {(loveCodes) => (
            <LoveCodeList loveCodes={loveCodes} searchText={deferredSearchText} onRefresh={query.refetch} />
          )}
        </QueryContent>
      </View>
    </Screen>
  );
}

export function LoveCodesScreen() {
  const { t } = useTranslation('loveCodes');
  const intro = { illustration: { icon: 'heart', tone: 'red' }, title: t('intro.title'), message: t('intro.message') };
  return (
    <MemberGate title={t('title')} intro={intro} isUsableOffline>
      <LoveCodes />
    </MemberGate>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.md, paddingHorizontal: GUTTER },
});
