import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { EmptyState } from '../../components/EmptyState.js';
import { QueryContent } from '../../components/QueryContent.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { VirtualListGroup } from '../../components/VirtualListGroup.js';
import { createLoveCodeSearch, LOVE_CODE_PATTERN } from '../../domain/loveCodes.js';
import { normalizeCode } from '../../domain/text.js';
import { useCachedQuery } from '../../hooks/useCachedQuery.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { loveCodesApi } from '../../store/loveCodes/api.js';
import { DefaultLoveCodeCard } from './DefaultLoveCodeCard.js';
import { LoveCodeRow } from './LoveCodeRow.js';
import { useDefaultLoveCode } from './useDefaultLoveCode.js';

const NO_LOVE_CODES = [];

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

export function LoveCodeList({ searchText, onClearSearch }) {
  const { t } = useTranslation('loveCodes');
  const { formatNumber } = useFormatters();
  const query = useCachedQuery(loveCodesApi.endpoints.getLoveCodes);
  const loveCodes = query.data ?? NO_LOVE_CODES;
  const [defaultLoveCode, setDefaultLoveCode] = useDefaultLoveCode();
  const searchLoveCodes = useMemo(() => createLoveCodeSearch(loveCodes), [loveCodes]);
  const matches = useMemo(() => searchLoveCodes(searchText), [searchLoveCodes, searchText]);
  const isDefault = ({ code }) => code === defaultLoveCode?.code;

  function selectLoveCode(loveCode) {
    Keyboard.dismiss();
    // A repeated tap would replace the value that Undo restores.
    if (!isDefault(loveCode)) setDefaultLoveCode(loveCode);
  }

  // An unlisted code has no row, so only the card above the whole list can show it.
  function selectUnlistedCode(loveCode) {
    selectLoveCode(loveCode);
    onClearSearch();
  }

  const header = (
    <>
      {searchText === '' && query.data && (
        <DefaultLoveCodeCard
          loveCode={defaultLoveCode}
          isListed={loveCodes.some(isDefault)}
          onClear={() => setDefaultLoveCode(null)}
        />
      )}
      {matches.length > 0 && <SectionHeader title={t('organizations')} value={formatNumber(matches.length)} />}
    </>
  );

  return (
    <VirtualListGroup
      // A new search starts at the top.
      key={searchText}
      data={matches}
      keyExtractor={({ code }) => code}
      renderRow={(loveCode) => (
        <LoveCodeRow loveCode={loveCode} isDefault={isDefault(loveCode)} onPress={() => selectLoveCode(loveCode)} />
      )}
      header={header}
      ListEmptyComponent={
        <QueryContent query={query}>
          {() => <NoMatches searchText={searchText} onSelect={selectUnlistedCode} />}
        </QueryContent>
      }
      onRefresh={query.refetch}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
