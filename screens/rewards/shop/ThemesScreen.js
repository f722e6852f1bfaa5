import { partition } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../../components/SectionHeader.js';
import { DEFAULT_THEME_ID } from '../../../domain/rewards/shop.js';
import { getShop } from '../../../store/rewards/api.js';
import { CoinBalance } from '../coins/CoinBalance.js';
import { RewardsPage } from '../RewardsPage.js';
import { ItemGrid } from './ItemGrid.js';
import { ItemSheet } from './ItemSheet.js';

/** The theme that every member has, in the shape of a shop item. */
function useDefaultThemeItem() {
  const { t, i18n } = useTranslation('shop');
  return {
    id: DEFAULT_THEME_ID,
    kind: 'theme',
    themeId: DEFAULT_THEME_ID,
    name: { [i18n.language]: t('themes.defaultName') },
    description: { [i18n.language]: t('themes.defaultDescription') },
    isOwned: true,
  };
}

function ThemeSections({ items }) {
  const { t } = useTranslation('shop');
  const themes = [useDefaultThemeItem(), ...items.filter(({ kind }) => kind === 'theme')];
  const [ownedThemes, otherThemes] = partition(themes, ({ isOwned }) => isOwned);
  const [selectedId, setSelectedId] = useState(null);
  const selectedTheme = themes.find(({ id }) => id === selectedId);

  return (
    <>
      <SectionHeader title={t('themes.owned')} />
      <ItemGrid items={ownedThemes} onSelect={setSelectedId} />
      {otherThemes.length > 0 && (
        <>
          <SectionHeader title={t('themes.inShop')} />
          <ItemGrid items={otherThemes} onSelect={setSelectedId} />
        </>
      )}
      {selectedTheme && <ItemSheet item={selectedTheme} onClose={() => setSelectedId(null)} />}
    </>
  );
}

export function ThemesScreen() {
  const { t } = useTranslation('shop');
  return (
    <RewardsPage
      title={t('sections.theme')}
      actions={<CoinBalance isCompact />}
      endpoint={getShop}
      offlineMessage={t('themes.offline')}
    >
      {({ items }) => <ThemeSections items={items} />}
    </RewardsPage>
  );
}
