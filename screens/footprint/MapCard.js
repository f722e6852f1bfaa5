import { partition } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { ColorSwatch } from '../../components/ColorSwatch.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/layout.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { getMonthKey } from '../../domain/dates.js';
import { COUNTIES_BY_CODE, DISTRICTS, DISTRICTS_BY_COUNTY_CODE } from '../../domain/districts/districts.js';
import { countCoverage, countFirstVisits } from '../../domain/footprint/footprint.js';
import { useToday } from '../../hooks/useToday.js';
import { DistrictMap } from './DistrictMap.js';
import { getShade, SHADES } from './shades.js';
import { useRegionNames } from './useRegionNames.js';

const [URBAN_DISTRICTS, TRADITIONAL_DISTRICTS] = partition(DISTRICTS, ({ isUrban }) => isUrban);

function Counter({ coverage, caption, isPrimary }) {
  return (
    <View accessible style={styles.counter}>
      <Text variant={isPrimary ? 'display' : 'headline'} style={!isPrimary && styles.secondaryCount}>
        {coverage.visitedCount}
        <Text variant={isPrimary ? 'title' : 'section'} color="secondary" style={styles.denominator}>
          /{coverage.districtCount}
        </Text>
      </Text>
      <Text variant="caption" color="secondary">
        {caption}
      </Text>
    </View>
  );
}

function Legend() {
  const { t } = useTranslation('footprint');
  const theme = useTheme();
  return (
    <Row aria-hidden gap={SPACING.sm} style={styles.wrap}>
      <Text variant="caption" color="secondary">
        {t('legend')}
      </Text>
      {SHADES.map(({ minVisitCount, label }) => (
        <Row key={label} gap={SPACING.xs}>
          <ColorSwatch {...getShade(theme, minVisitCount)} />
          <Text variant="caption" color="secondary">
            {label}
          </Text>
        </Row>
      ))}
      <Text variant="caption" weight="700" color="accentText" style={styles.appName}>
        {t('common:appName')}
      </Text>
    </Row>
  );
}

/** The counters and the map. This card is the shared image, so it shows no amount and no invoice. */
export function MapCard({ countyCode, visitsByDistrict, selectedCode, onSelect }) {
  const { t } = useTranslation('footprint');
  const { getName } = useRegionNames();
  const districts = countyCode ? DISTRICTS_BY_COUNTY_CODE[countyCode] : DISTRICTS;
  const region = countyCode ? getName(COUNTIES_BY_CODE[countyCode]) : t('nation');
  const coverage = countCoverage(districts, visitsByDistrict);
  const firstVisitCount = countFirstVisits(districts, visitsByDistrict, getMonthKey(useToday()));

  return (
    <Card style={styles.card}>
      <Row gap={SPACING.sm} justify="space-between" style={styles.wrap}>
        {countyCode ? (
          <Counter isPrimary coverage={coverage} caption={t('countyCaption', { region })} />
        ) : (
          <Row gap={SPACING.lg} style={styles.counters}>
            <Counter
              isPrimary
              coverage={countCoverage(TRADITIONAL_DISTRICTS, visitsByDistrict)}
              caption={t('townships')}
            />
            <Counter coverage={countCoverage(URBAN_DISTRICTS, visitsByDistrict)} caption={t('urbanDistricts')} />
          </Row>
        )}
        {firstVisitCount > 0 && <Badge tone="accent" label={t('newThisMonth', { count: firstVisitCount })} />}
      </Row>
      <DistrictMap
        countyCode={countyCode}
        visitsByDistrict={visitsByDistrict}
        selectedCode={selectedCode}
        description={t('mapDescription', { region, ...coverage })}
        onSelect={onSelect}
      />
      <Legend />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.lg },
  wrap: { flexWrap: 'wrap' },
  counters: { flexShrink: 1, alignItems: 'flex-end' },
  counter: { flexShrink: 1 },
  secondaryCount: { marginBottom: 2 },
  denominator: { letterSpacing: 0, lineHeight: undefined },
  appName: { marginLeft: 'auto' },
});
