import { compact } from 'es-toolkit';
import { Icon } from '../../components/Icon.js';
import { ListRow } from '../../components/ListRow.js';
import { Text } from '../../components/Text.js';

/** Leads with the short name where there is one, because most legal names share their first characters. */
export function LoveCodeRow({ loveCode: { code, orgName, shortName, city }, isDefault, onPress }) {
  const hasShortName = Boolean(shortName) && shortName !== orgName;
  return (
    <ListRow
      role="radio"
      aria-checked={isDefault}
      leading={<Icon name={isDefault ? 'heart' : 'heart-outline'} color={isDefault ? 'danger' : 'outline'} />}
      title={hasShortName ? compact([shortName, city]).join(' · ') : orgName}
      subtitle={hasShortName ? orgName : city}
      trailing={<Text isMonospace>{code}</Text>}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
