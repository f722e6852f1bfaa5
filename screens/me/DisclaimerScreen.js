import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { IconTile } from '../../components/IconTile.js';
import { Row } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';

const SECTIONS = [
  { name: 'accuracy', icon: 'alert-circle-outline', tone: 'orange' },
  { name: 'paper', icon: 'receipt-outline', tone: 'blue' },
  { name: 'independence', icon: 'business-outline', tone: 'purple' },
  { name: 'sources', icon: 'library-outline', tone: 'green' },
];

export function DisclaimerScreen() {
  const { t } = useTranslation('me');
  return (
    <Screen title={t('disclaimer.title')}>
      {SECTIONS.map(({ name, icon, tone }) => (
        <Card key={name}>
          <Row>
            <IconTile icon={icon} tone={tone} />
            <Text role="heading" variant="title" style={{ flex: 1 }}>
              {t(`disclaimer.${name}.title`)}
            </Text>
          </Row>
          <Text variant="paragraph" color="secondary">
            {t(`disclaimer.${name}.body`)}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}
