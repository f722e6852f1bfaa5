import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet.js';
import { OptionGrid } from '../../components/OptionGrid.js';
import { CATEGORY_STYLES } from '../../constants/categories.js';

export function CategorySheet({ category, onSelect, ...sheetProps }) {
  const { t } = useTranslation('invoice');
  const options = Object.entries(CATEGORY_STYLES).map(([value, tile]) => ({
    value,
    label: t(`common:categories.${value}`),
    ...tile,
  }));

  return (
    <BottomSheet title={t('category')} {...sheetProps}>
      <OptionGrid options={options} value={category} onSelect={onSelect} />
    </BottomSheet>
  );
}
