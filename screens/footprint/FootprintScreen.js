import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { ErrorState } from '../../components/ErrorState.js';
import { ListGroup } from '../../components/ListGroup.js';
import { openRoute } from '../../components/navigation.js';
import { PullToRefresh } from '../../components/PullToRefresh.js';
import { Screen } from '../../components/Screen.js';
import { Skeleton } from '../../components/Skeleton.js';
import { Text } from '../../components/Text.js';
import { GUTTER, SPACING } from '../../constants/layout.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { DISTRICTS_BY_CODE } from '../../domain/districts/districts.js';
import { syncNow } from '../../store/sync/thunks.js';
import { CountyList } from './CountyList.js';
import { DistrictList } from './DistrictList.js';
import { DistrictRow } from './DistrictRow.js';
import { FootprintGate } from './FootprintGate.js';
import { MapCard } from './MapCard.js';
import { OffMapCounts } from './OffMapCounts.js';
import { RegionChips } from './RegionChips.js';
import { ShareMapButton } from './ShareMapButton.js';
import { useFootprint } from './useFootprint.js';

function FootprintMaps({ footprint }) {
  const { t } = useTranslation('footprint');
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const scrollViewRef = useRef(null);
  const imageRef = useRef(null);
  const [countyCode, setCountyCode] = useState(null);
  const [districtCode, setDistrictCode] = useState(null);
  const { visitsByDistrict } = footprint;

  function selectCounty(code) {
    setCountyCode(code);
    setDistrictCode(null);
    scrollViewRef.current.scrollTo({ y: 0, animated: false });
  }

  const selectedDistrict = districtCode && (
    <ListGroup>
      <DistrictRow isSelected district={DISTRICTS_BY_CODE[districtCode]} visits={visitsByDistrict[districtCode]} />
    </ListGroup>
  );
  const emptyBanner = Object.keys(visitsByDistrict).length === 0 && (
    <Banner
      icon="footsteps-outline"
      message={t('empty')}
      action={{ label: t('common:tabs.scan'), onPress: () => openRoute('/scan') }}
    />
  );

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      actions={<ShareMapButton viewRef={imageRef} />}
      footer={selectedDistrict ?? emptyBanner}
    >
      <RegionChips countyCode={countyCode} onChange={selectCounty} />
      <ScrollView ref={scrollViewRef} refreshControl={<PullToRefresh onRefresh={() => dispatch(syncNow())} />}>
        <View ref={imageRef} collapsable={false} style={[styles.image, { backgroundColor: colors.background }]}>
          <MapCard
            countyCode={countyCode}
            visitsByDistrict={visitsByDistrict}
            selectedCode={districtCode}
            onSelect={setDistrictCode}
          />
        </View>
        <View style={styles.lists}>
          {countyCode ? (
            <DistrictList countyCode={countyCode} visitsByDistrict={visitsByDistrict} />
          ) : (
            <>
              <CountyList visitsByDistrict={visitsByDistrict} onSelect={selectCounty} />
              <OffMapCounts footprint={footprint} />
            </>
          )}
          {['countingNote', 'credit'].map((key) => (
            <Text key={key} variant="caption" color="secondary" style={styles.note}>
              {t(key)}
            </Text>
          ))}
        </View>
      </ScrollView>
    </Screen>
  );
}

function FootprintLoader() {
  const { t } = useTranslation('footprint');
  const { footprint, status, retry } = useFootprint();
  if (status === 'ready') return <FootprintMaps footprint={footprint} />;
  return (
    <Screen title={t('title')}>
      {status === 'error' ? <ErrorState onRetry={retry} /> : <Skeleton cardHeight={480} rowCount={2} />}
    </Screen>
  );
}

export function FootprintScreen() {
  return (
    <FootprintGate>
      <FootprintLoader />
    </FootprintGate>
  );
}

const styles = StyleSheet.create({
  image: { paddingHorizontal: GUTTER, paddingVertical: SPACING.md },
  lists: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingBottom: SPACING.lg },
  note: { paddingHorizontal: SPACING.xs },
});
