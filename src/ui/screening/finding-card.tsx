import uniq from 'lodash/uniq';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Finding, ScreenedMedicine } from '@/api/generated';
import { isolateText, useFormatters } from '@/i18n';
import { Card, Icon, Tag, Text, Touchable } from '@/ui/components';
import { SafetyBadge } from '@/ui/safety';
import { colors, spacing } from '@/ui/tokens';

import { FindingDetails } from './finding-details';

interface FindingCardProps {
  finding: Finding;
  /** The result's `medicines`, which name the finding's subjects. */
  medicines: ScreenedMedicine[];
  isInitiallyExpanded?: boolean;
}

export function joinNames(names: string[]): string {
  return names.map(isolateText).join(' + ');
}

export function FindingCard({
  finding,
  medicines,
  isInitiallyExpanded = false,
}: FindingCardProps): ReactElement {
  const { t } = useTranslation();
  const { selectLocalizedText } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const involvedMedicines = [finding.subjectId, finding.otherSubjectId].flatMap(
    (id) => medicines.find(({ subjectId }) => subjectId === id) ?? [],
  );
  const substanceNames = uniq(
    finding.medicines.map((medicine) => selectLocalizedText(medicine, 'substanceName')),
  );

  function getBadgeLabel(): string {
    if (finding.interaction) return t(`screening.severity.${finding.interaction.severity}`);
    return t(finding.otherSubjectId ? 'screening.duplicate' : `screening.kind.${finding.kind}`);
  }

  return (
    <Card style={styles.card}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.badgeRow}>
          <View style={styles.badges}>
            <SafetyBadge state={finding.color} label={getBadgeLabel()} />
            {involvedMedicines.some(({ isSubject }) => !isSubject) && (
              <Tag label={t('screening.withCurrentMedication')} />
            )}
          </View>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.textSecondary} />
        </View>
        <Text variant="subheading">{joinNames(involvedMedicines.map(({ name }) => name))}</Text>
        {substanceNames.length > 0 && (
          <Text variant="caption" color={colors.textSecondary}>
            {joinNames(substanceNames)}
          </Text>
        )}
        {!finding.otherSubjectId && (
          <Text weight="medium">{selectLocalizedText(finding, 'reason')}</Text>
        )}
      </Touchable>
      {isExpanded && <FindingDetails finding={finding} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  badgeRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  badges: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
