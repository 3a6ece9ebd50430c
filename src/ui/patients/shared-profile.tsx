import partition from 'lodash/partition';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProfileEntryResponse, ProfileKind, SharedPatient } from '@/api/generated';
import { useFormatters } from '@/i18n';
import { listWithheldSections } from '@/models/patient-access';
import { PROFILE_KINDS } from '@/models/profile/sections';
import { Banner, IconTile, RowGroup, Text } from '@/ui/components';
import { SECTION_ICONS } from '@/ui/profile/section-icons';
import { useEntryName } from '@/ui/profile/use-entry-name';
import { colors, spacing } from '@/ui/tokens';

interface SectionRowProps {
  kind: ProfileKind;
  entries: ProfileEntryResponse[];
}

function SectionRow({ kind, entries }: SectionRowProps): ReactElement {
  const { t } = useTranslation();
  const getEntryName = useEntryName();

  return (
    <View style={styles.row}>
      <IconTile name={SECTION_ICONS[kind]} />
      <View style={styles.text}>
        <Text role="heading" variant="caption" weight="medium" color={colors.textSecondary}>
          {t(`profile.section.${kind}`)}
        </Text>
        {entries.length === 0 && (
          <Text color={colors.textSecondary}>{t('screening.noneRecorded')}</Text>
        )}
        {entries.map((entry) => (
          <View key={entry.id} accessible>
            <Text variant="label">{getEntryName(entry)}</Text>
            {!!entry.note && (
              <Text variant="caption" color={colors.textSecondary}>
                {entry.note}
              </Text>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

/** The shared profile sections, and the names of the withheld ones. */
export function SharedProfile({ patient }: { patient: SharedPatient }): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const sharedKinds = PROFILE_KINDS.filter((kind) => patient.sections.includes(kind));
  // An empty allergy list is a clinical fact, so it keeps its own row.
  const [listedKinds, emptyKinds] = partition(
    sharedKinds,
    (kind) => kind === 'allergy' || patient.entries.some((entry) => entry.kind === kind),
  );
  const withheldNames = listWithheldSections(patient).map((name) => t(`profile.section.${name}`));

  return (
    <>
      {sharedKinds.length > 0 && (
        <RowGroup>
          {listedKinds.map((kind) => (
            <SectionRow
              key={kind}
              kind={kind}
              entries={patient.entries.filter((entry) => entry.kind === kind)}
            />
          ))}
          {emptyKinds.length > 0 && (
            <Text variant="caption" color={colors.textSecondary} style={styles.emptyKinds}>
              {t('patients.nothingRecorded', {
                names: formatList(emptyKinds.map((kind) => t(`profile.section.${kind}`))),
              })}
            </Text>
          )}
        </RowGroup>
      )}
      {withheldNames.length > 0 && (
        <Banner
          tone="neutral"
          icon="lock-closed-outline"
          title={t('patients.notShared')}
          message={t('patients.notSharedMessage', { names: formatList(withheldNames) })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  emptyKinds: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
