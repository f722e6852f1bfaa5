import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MemberGate } from '../../components/MemberGate.js';
import { Screen } from '../../components/Screen.js';
import { SearchField } from '../../components/SearchField.js';
import { GUTTER, SPACING } from '../../constants/layout.js';
import { LoveCodeList } from './LoveCodeList.js';

function LoveCodes() {
  const { t } = useTranslation('loveCodes');
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText.trim());

  return (
    <Screen title={t('title')} isScrollable={false}>
      <View style={styles.search}>
        <SearchField placeholder={t('search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <LoveCodeList searchText={deferredSearchText} onClearSearch={() => setSearchText('')} />
    </Screen>
  );
}

export function LoveCodesScreen() {
  const { t } = useTranslation('loveCodes');
  const intro = { illustration: { icon: 'heart', tone: 'red' }, title: t('intro.title'), message: t('intro.message') };
  const benefits = [
    { icon: 'search-outline', tone: 'blue', title: t('intro.search') },
    { icon: 'heart-outline', tone: 'red', title: t('intro.default') },
    { icon: 'swap-horizontal-outline', tone: 'green', title: t('intro.toggle') },
  ];
  return (
    <MemberGate title={t('title')} intro={intro} benefits={benefits} isUsableOffline>
      <LoveCodes />
    </MemberGate>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: SPACING.md },
});
