import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProfileKind } from '@/api/generated';
import { useAssessments } from '@/hooks/use-assessments';
import { findEntryGap } from '@/models/profile/entries';
import type { ProfileEntry } from '@/models/records';
import { Card, ChipGroup, Icon, IconTile, Text, Touchable } from '@/ui/components';
import { colors, spacing } from '@/ui/tokens';

import { EntryChip } from './entry-chip';
import { SECTION_ICONS } from './section-icons';
import { useEntryName } from './use-entry-name';

interface SectionCardProps {
  kind: ProfileKind;
  entries: ProfileEntry[];
  onAdd: () => void;
  onOpenEntry: (entryId: string) => void;
}

export function SectionCard({ kind, entries, onAdd, onOpenEntry }: SectionCardProps): ReactElement {
  const { t } = useTranslation();
  const { result } = useAssessments();
  const getEntryName = useEntryName();
  const unresolvedEntries = entries.filter((entry) => findEntryGap(result, entry));
  const title = t(`profile.section.${kind}`);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${title}: ${t(`profile.kind.${kind}.add`)}`}
        onPress={onAdd}
        style={styles.header}
      >
        <IconTile name={SECTION_ICONS[kind]} />
        <Text variant="subheading" style={styles.title}>
          {title}
        </Text>
        <Icon name="add" size={24} color={colors.brand} />
      </Touchable>
      {entries.length > 0 && (
        <View style={styles.body}>
          <ChipGroup>
            {sortBy(entries, (entry) => getEntryName(entry).toLowerCase()).map((entry) => (
              <EntryChip
                key={entry.id}
                name={getEntryName(entry)}
                hasNote={!!entry.note}
                isUnresolved={unresolvedEntries.includes(entry)}
                onPress={() => onOpenEntry(entry.id)}
              />
            ))}
          </ChipGroup>
          {unresolvedEntries.length > 0 && (
            <Text variant="caption" color={colors.brand}>
              {t('profile.gap.summary', { count: unresolvedEntries.length })}
            </Text>
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
  body: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
