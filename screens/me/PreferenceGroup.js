import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { OptionSheet } from '../../components/OptionSheet.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { useReminderSetting } from '../../hooks/useReminderSetting.js';
import { selectSettings, updateSettings } from '../../store/settings.js';
import { PushRow } from '../notifications/PushRow.js';

function PickerRow({ icon, settingName, values }) {
  const { t } = useTranslation('me');
  const dispatch = useDispatch();
  const selectedValue = useSelector((state) => selectSettings(state)[settingName]);
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`${settingName}.title`);

  return (
    <>
      <ListRow icon={icon} title={title} value={t(`${settingName}.${selectedValue}`)} onPress={() => setIsOpen(true)} />
      <OptionSheet
        isVisible={isOpen}
        title={title}
        options={values.map((value) => ({ value, label: t(`${settingName}.${value}`) }))}
        value={selectedValue}
        onSelect={(value) => dispatch(updateSettings({ [settingName]: value }))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function PreferenceGroup({ isMember }) {
  const { t } = useTranslation('me');
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const reminders = useReminderSetting();

  return (
    <ListGroup>
      {isMember && <PushRow />}
      <SwitchRow icon="alarm-outline" title={t('reminders')} isOn={reminders.isOn} onChange={reminders.setIsOn} />
      <SwitchRow
        icon="volume-medium-outline"
        title={t('sound')}
        isOn={settings.isSoundEnabled}
        onChange={(isSoundEnabled) => dispatch(updateSettings({ isSoundEnabled }))}
      />
      <PickerRow icon="contrast-outline" settingName="colorScheme" values={['system', 'light', 'dark']} />
      {isMember && (
        <ListRow icon="color-palette-outline" title={t('colorTheme')} onPress={() => router.navigate('/themes')} />
      )}
      <PickerRow icon="language-outline" settingName="language" values={['system', 'zh-TW', 'en']} />
      {isMember && <ListRow icon="grid-outline" title={t('widgets')} onPress={() => router.navigate('/widgets')} />}
    </ListGroup>
  );
}
