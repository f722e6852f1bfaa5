import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { CardHeading } from '../../components/CardHeading.js';
import { Row } from '../../components/Row.js';
import { SPACING } from '../../constants/layout.js';
import { useReminderSetting } from '../../hooks/useReminderSetting.js';

/** Explains the reminders before the system asks for the notification permission. */
export function ReminderPrompt() {
  const { t } = useTranslation('prizes');
  const { shouldPrompt, setIsOn, dismissPrompt } = useReminderSetting();
  if (!shouldPrompt) return null;

  return (
    <Card isCompact>
      <CardHeading icon="alarm-outline" title={t('reminders.promptTitle')} subtitle={t('reminders.promptMessage')} />
      <Row gap={SPACING.sm}>
        <Button
          isCompact
          variant="secondary"
          label={t('reminders.decline')}
          onPress={dismissPrompt}
          style={{ flex: 1 }}
        />
        <Button isCompact label={t('reminders.accept')} onPress={() => setIsOn(true)} style={{ flex: 1 }} />
      </Row>
    </Card>
  );
}
