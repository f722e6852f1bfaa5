import { orderBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chevron } from '../../components/Chevron.js';
import { ListGroup } from '../../components/ListGroup.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { SPACING } from '../../constants/layout.js';
import { COUNTIES, DISTRICTS_BY_COUNTY_CODE } from '../../domain/districts/districts.js';
import { countCoverage } from '../../domain/footprint/footprint.js';
import { useRegionNames } from './useRegionNames.js';

function CountyRow({ county: { region, visitedCount, districtCount }, onPress }) {
  const { t } = useTranslation('footprint');
  return (
    <Touchable aria-label={t('mapDescription', { region, visitedCount, districtCount })} onPress={onPress}>
      <Row style={styles.row}>
        <View aria-hidden style={styles.coverage}>
          <Row>
            <Text style={styles.name}>{region}</Text>
            <Text variant="footnote" color="secondary" isNumeric>
              {visitedCount}/{districtCount}
            </Text>
          </Row>
          <ProgressBar progress={visitedCount / districtCount} />
        </View>
        <Chevron />
      </Row>
    </Touchable>
  );
}

/** The visited counties, by number of visited districts. */
export function CountyList({ visitsByDistrict, onSelect }) {
  const { getName } = useRegionNames();
  const counties = COUNTIES.map((county) => ({
    code: county.code,
    region: getName(county),
    ...countCoverage(DISTRICTS_BY_COUNTY_CODE[county.code], visitsByDistrict),
  })).filter(({ visitedCount }) => visitedCount > 0);

  return (
    <ListGroup>
      {orderBy(counties, ['visitedCount'], ['desc']).map((county) => (
        <CountyRow key={county.code} county={county} onPress={() => onSelect(county.code)} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: 14 },
  coverage: { flex: 1, gap: 6 },
  name: { flex: 1 },
});
