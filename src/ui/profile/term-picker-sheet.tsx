import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { ProfileKind } from '@/api/generated';
import type { EntryLookup } from '@/hooks/use-entry-lookup';
import { isolateText, useFormatters } from '@/i18n';
import { labelSchema, type EntryTerm } from '@/models/profile/entries';
import { searchVocabulary } from '@/models/profile/vocabulary-search';
import { normalizeSearchText } from '@/models/search-text';
import {
  Banner,
  Chip,
  ChipGroup,
  FieldError,
  RowGroup,
  SearchField,
  SectionHeading,
  Sheet,
  Text,
} from '@/ui/components';
import { colors, spacing } from '@/ui/tokens';

import { TermRow } from './term-row';
import { useVocabularyTerms } from './use-vocabulary-terms';

interface TermPickerSheetProps {
  kind: ProfileKind;
  title: string;
  lookup: EntryLookup;
  initialQuery: string;
  onSelect: (term: EntryTerm) => void;
  onClose: () => void;
}

interface TermOption {
  term: EntryTerm;
  synonym?: string | null;
}

// The free-text row follows the matches, and must stay within reach.
const MAXIMUM_MATCH_COUNT = 20;

export function TermPickerSheet({
  kind,
  title,
  lookup: { index, findEntry },
  initialQuery,
  onSelect,
  onClose,
}: TermPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { selectLocalizedText } = useFormatters();
  const [query, setQuery] = useState(initialQuery);
  const { allTerms, quickPicks } = useVocabularyTerms(index, kind);

  const normalizedQuery = normalizeSearchText(query);
  const isSearching = normalizedQuery !== '';
  const options: TermOption[] = isSearching
    ? searchVocabulary(index, query)
        .slice(0, MAXIMUM_MATCH_COUNT)
        .map(({ item, synonym }) => ({
          term: { label: selectLocalizedText(item, 'name'), code: item.code },
          synonym,
        }))
    : allTerms.map((term) => ({ term }));
  const { data: freeLabel } = labelSchema.safeParse(query);
  const isListed = options.some(({ term }) => normalizeSearchText(term.label) === normalizedQuery);
  const unrecordedPicks = quickPicks.filter((term) => !findEntry(term));

  const browseHeader = (
    <View style={styles.listHeader}>
      <Text color={colors.textSecondary}>{t(`profile.kind.${kind}.description`)}</Text>
      {index.length === 0 && <Banner tone="neutral" message={t('profile.picker.noVocabulary')} />}
      {unrecordedPicks.length > 0 && (
        <>
          <SectionHeading title={t('profile.picker.common')} />
          <ChipGroup>
            {unrecordedPicks.map((term) => (
              <Chip key={term.code} icon="add" label={term.label} onPress={() => onSelect(term)} />
            ))}
          </ChipGroup>
        </>
      )}
      {index.length > 0 && <SectionHeading title={t('profile.picker.all')} />}
    </View>
  );

  return (
    <Sheet
      isVisible
      isFullHeight
      isScrollable={false}
      title={title}
      onClose={onClose}
      header={
        <>
          <SearchField label={t('profile.picker.search')} value={query} onChangeText={setQuery} />
          {isSearching && !freeLabel && <FieldError message={t('profile.error.labelTooLong')} />}
        </>
      }
    >
      <FlatList
        // A new key returns the list to its best match.
        key={normalizedQuery}
        data={options}
        keyExtractor={({ term }) => term.code ?? term.label}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        style={styles.list}
        contentContainerStyle={styles.listContent}
        ListHeaderComponent={isSearching ? null : browseHeader}
        ListEmptyComponent={
          freeLabel ? <Text color={colors.textSecondary}>{t('profile.picker.noMatch')}</Text> : null
        }
        renderItem={({ item: { term, synonym } }) => (
          <RowGroup>
            <TermRow
              title={term.label}
              subtitle={
                synonym ? t('profile.picker.synonym', { name: isolateText(synonym) }) : undefined
              }
              isRecorded={!!findEntry(term)}
              onPress={() => onSelect(term)}
            />
          </RowGroup>
        )}
        ListFooterComponent={
          freeLabel && !isListed ? (
            <RowGroup>
              <TermRow
                icon="create-outline"
                title={t('profile.picker.useText', { name: isolateText(freeLabel) })}
                subtitle={t('profile.picker.useTextHint')}
                isRecorded={!!findEntry({ label: freeLabel, code: null })}
                onPress={() => onSelect({ label: freeLabel, code: null })}
              />
            </RowGroup>
          ) : null
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  listContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
  },
  listHeader: { gap: spacing.sm },
});
