import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRecords } from '@/hooks/use-stored-data';
import { useFormatters } from '@/i18n';
import { isUnread, listMedicineNames, type Communication } from '@/models/communications';
import { Card, Icon, IconTile, Tag, Text } from '@/ui/components';
import { colors, radii, spacing } from '@/ui/tokens';

import { useOpenCommunication } from './use-open-communication';

const TYPE_ICONS = {
  safetyCommunication: 'megaphone-outline',
  riskMinimizationMaterial: 'book-outline',
} as const;

const MAXIMUM_TAG_COUNT = 6;

function MedicineTags({ communication }: { communication: Communication }): ReactElement {
  const { t } = useTranslation();
  const { selectLocalizedText } = useFormatters();
  const medications = useRecords('medications');
  const names = listMedicineNames(communication, medications, (substance) =>
    selectLocalizedText(substance, 'name'),
  );
  const hiddenCount = names.length - MAXIMUM_TAG_COUNT;

  return (
    <View style={styles.tags}>
      {names.slice(0, MAXIMUM_TAG_COUNT).map((name) => (
        <Tag key={name} label={name} />
      ))}
      {hiddenCount > 0 && <Tag label={t('alerts.moreMedicines', { count: hiddenCount })} />}
    </View>
  );
}

interface CommunicationCardProps {
  communication: Communication;
  hasMedicineTags?: boolean;
}

export function CommunicationCard({
  communication,
  hasMedicineTags = false,
}: CommunicationCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, selectLocalizedText } = useFormatters();
  const openCommunication = useOpenCommunication();
  const { type, publishedAt, updatedAt } = communication;
  const hasUnreadMarker = isUnread(communication);

  return (
    <Card
      onPress={() => openCommunication(communication)}
      style={[styles.card, hasUnreadMarker && styles.unreadCard]}
    >
      <View style={styles.row}>
        <IconTile name={TYPE_ICONS[type]} size={40} />
        <View style={styles.text}>
          <Text variant="caption" weight="semibold" color={colors.brand}>
            {t(`alerts.type.${type}`)}
          </Text>
          <View style={styles.dateRow}>
            <Text variant="caption" color={colors.textSecondary}>
              {updatedAt
                ? t('alerts.updatedOn', { date: formatDate(updatedAt) })
                : formatDate(publishedAt)}
            </Text>
            {hasUnreadMarker && (
              <View style={styles.marker}>
                <Text variant="footnote" weight="semibold" color={colors.textInverse}>
                  {t('alerts.unread')}
                </Text>
              </View>
            )}
          </View>
        </View>
      </View>
      <Text variant="subheading" weight={hasUnreadMarker ? 'bold' : 'medium'}>
        {selectLocalizedText(communication, 'title')}
      </Text>
      <Text color={colors.textSecondary}>{selectLocalizedText(communication, 'summary')}</Text>
      {hasMedicineTags && <MedicineTags communication={communication} />}
      <View style={styles.footer}>
        <Icon name="document-text-outline" size={18} color={colors.brand} />
        <Text variant="label" color={colors.brand} style={styles.text}>
          {t('alerts.open')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1.5, borderColor: colors.surface },
  unreadCard: { borderColor: colors.brandLight },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  dateRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  marker: {
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.brand,
  },
});
