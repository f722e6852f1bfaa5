import { orderBy, partition } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { ListGroup } from '../../components/ListGroup.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { Text } from '../../components/Text.js';
import { DISTRICTS_BY_COUNTY_CODE } from '../../domain/districts/districts.js';
import { DistrictRow } from './DistrictRow.js';
import { useRegionNames } from './useRegionNames.js';

/** A county's visited districts, by number of visits, and the names of the others. */
export function DistrictList({ countyCode, visitsByDistrict }) {
  const { t } = useTranslation('footprint');
  const { getShortName } = useRegionNames();
  const [visitedDistricts, otherDistricts] = partition(
    DISTRICTS_BY_COUNTY_CODE[countyCode],
    ({ code }) => code in visitsByDistrict,
  );

  return (
    <>
      {visitedDistricts.length > 0 && (
        <ListGroup>
          {orderBy(visitedDistricts, [({ code }) => visitsByDistrict[code].count], ['desc']).map((district) => (
            <DistrictRow key={district.code} district={district} visits={visitsByDistrict[district.code]} />
          ))}
        </ListGroup>
      )}
      {otherDistricts.length > 0 && (
        <>
          <SectionHeader title={t('notVisited')} value={String(otherDistricts.length)} />
          <Card isCompact>
            <Text variant="paragraph" color="secondary">
              {otherDistricts.map(getShortName).join(t('common:listSeparator'))}
            </Text>
          </Card>
        </>
      )}
    </>
  );
}
