import { Redirect, useLocalSearchParams } from 'expo-router';
import { DrillDownScreen } from '../../components/DrillDownScreen.js';
import { COUNTIES_BY_CODE, DISTRICTS } from '../../domain/districts/districts.js';
import { FootprintGate } from './FootprintGate.js';
import { useFootprint } from './useFootprint.js';
import { useRegionNames } from './useRegionNames.js';

function DistrictInvoices({ district }) {
  const { getName } = useRegionNames();
  const { footprint, status, retry } = useFootprint();
  return (
    <DrillDownScreen
      hasYear
      title={getName(district)}
      caption={getName(COUNTIES_BY_CODE[district.countyCode])}
      invoices={footprint?.visitsByDistrict[district.code]?.invoices ?? []}
      status={status}
      onRetry={retry}
    />
  );
}

export function DistrictScreen() {
  const { districtCode } = useLocalSearchParams();
  const district = DISTRICTS.find(({ code }) => code === districtCode);
  if (!district) return <Redirect href="/footprint" />;
  return (
    <FootprintGate>
      <DistrictInvoices district={district} />
    </FootprintGate>
  );
}
