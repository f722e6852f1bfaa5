import { orderBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Text } from '../../components/Text.js';
import { COUNTIES, DISTRICTS_BY_COUNTY_CODE } from '../../domain/districts/districts.js';
import { countCoverage } from '../../domain/footprint/footprint.js';
import { useRegionNames } from './useRegionNames.js';

/** The visited counties, by number of visited districts. */
export function CountyList({ visitsByDistrict, onSelect }) {
  const { t } = useTranslation('footprint');
  const { getName } = useRegionNames();
  const counties = COUNTIES.map((county) => ({
    code: county.code,
    region: getName(county),
    ...countCoverage(DISTRICTS_BY_COUNTY_CODE[county.code], visitsByDistrict),
  })).filter(({ visitedCount }) => visitedCount > 0);

  return (
    <ListGroup>
      {orderBy(counties, ['visitedCount'], ['desc']).map(({ code, region, visitedCount, districtCount }) => (
        <ListRow
          key={code}
          title={region}
          aria-label={t('mapDescription', { region, visitedCount, districtCount })}
          onPress={() => onSelect(code)}
          trailing={
            <>
              <View aria-hidden style={styles.progress}>
                <ProgressBar progress={visitedCount / districtCount} />
              </View>
              <Text variant="footnote" color="secondary" align="right" isNumeric style={styles.count}>
                {visitedCount}/{districtCount}
              </Text>
            </>
          }
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  progress: { width: '30%' },
  count: { minWidth: 38 },
});
