import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState.js';
import { Icon } from '../../components/Icon.js';
import { ListGroupItem } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { PullToRefresh } from '../../components/PullToRefresh.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/layout.js';
import { createLoveCodeSearch, LOVE_CODE_PATTERN } from '../../domain/loveCodes.js';
import { normalizeCode } from '../../domain/text.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { DefaultLoveCodeCard } from './DefaultLoveCodeCard.js';
import { useDefaultLoveCode } from './useDefaultLoveCode.js';

function LoveCodeRow({ loveCode, isDefault, onPress }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isDefault}
      leading={<Icon name={isDefault ? 'heart' : 'heart-outline'} color={isDefault ? 'danger' : 'outline'} />}
      title={loveCode.orgName}
      subtitle={[loveCode.shortName, loveCode.city].filter(Boolean).join(' · ')}
      trailing={<Text isMonospace>{loveCode.code}</Text>}
      hasChevron={false}
      onPress={onPress}
    />
  );
}

/** A new organization can be missing from the list, so a well-formed code can still be chosen. */
function NoMatches({ searchText, onSelect }) {
  const { t } = useTranslation('loveCodes');
  const code = normalizeCode(searchText);
  const isValidCode = LOVE_CODE_PATTERN.test(code);
  return (
    <EmptyState
      illustration={{ icon: 'search' }}
      title={isValidCode ? t('unlisted.title', { code }) : t('noMatches.title')}
      message={isValidCode ? t('unlisted.message') : t('noMatches.message')}
      action={isValidCode && { label: t('unlisted.action'), onPress: () => onSelect({ code, orgName: null }) }}
    />
  );
}

export function LoveCodeList({ loveCodes, searchText, onRefresh }) {
  const { t } = useTranslation('loveCodes');
  const { formatNumber } = useFormatters();
  const [defaultLoveCode, setDefaultLoveCode] = useDefaultLoveCode();
  const searchLoveCodes = useMemo(() => createLoveCodeSearch(loveCodes), [loveCodes]);
  const matches = useMemo(() => searchLoveCodes(searchText), [searchLoveCodes, searchText]);

  function selectLoveCode(loveCode) {
    Keyboard.dismiss();
    return setDefaultLoveCode(loveCode);
  }

  const header = (
    <View style={styles.header}>
      {searchText === '' && (
        <DefaultLoveCodeCard
          loveCode={defaultLoveCode}
          isListed={loveCodes.some(({ code }) => code === defaultLoveCode?.code)}
          onClear={() => setDefaultLoveCode(null)}
        />
      )}
      {matches.length > 0 && <SectionHeader title={t('organizations')} value={formatNumber(matches.length)} />}
    </View>
  );

  return (
    <FlashList
      // A new search starts at the top.
      key={searchText}
      data={matches}
      keyExtractor={({ code }) => code}
      renderItem={({ item, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
          <LoveCodeRow
            loveCode={item}
            isDefault={item.code === defaultLoveCode?.code}
            onPress={() => selectLoveCode(item)}
          />
        </ListGroupItem>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<NoMatches searchText={searchText} onSelect={selectLoveCode} />}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  list: { paddingBottom: SPACING.lg },
});
