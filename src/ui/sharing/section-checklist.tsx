import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProfileSection } from '@/api/generated';
import { useHasSynced, useRecords } from '@/hooks/use-stored-data';
import { useFormatters } from '@/i18n';
import { listWithheldEssentials } from '@/models/grants';
import { ESSENTIAL_SECTIONS, PROFILE_SECTIONS } from '@/models/profile/sections';
import { Banner, Button, CheckboxRow, RowGroup, SectionHeading, Text } from '@/ui/components';
import { colors } from '@/ui/tokens';

interface SectionChecklistProps {
  sections: ProfileSection[];
  onChange: (sections: ProfileSection[]) => void;
}

const OTHER_SECTIONS = xor(PROFILE_SECTIONS, ESSENTIAL_SECTIONS);

export function SectionChecklist({ sections, onChange }: SectionChecklistProps): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const entries = useRecords('profileEntries');
  const medications = useRecords('medications');
  const hasSynced = useHasSynced();
  const isComplete = sections.length === PROFILE_SECTIONS.length;
  const withheldEssentials = listWithheldEssentials(sections);

  function describeContents(section: ProfileSection): string {
    const records =
      section === 'medications' ? medications : entries.filter(({ kind }) => kind === section);
    return records.length > 0
      ? t('sharing.form.recordCount', { recordCount: records.length })
      : t('sharing.form.noRecords');
  }

  function renderRow(section: ProfileSection): ReactElement {
    return (
      <CheckboxRow
        key={section}
        title={t(`profile.section.${section}`)}
        subtitle={hasSynced ? describeContents(section) : undefined}
        isChecked={sections.includes(section)}
        onChange={() => onChange(xor(sections, [section]))}
      />
    );
  }

  return (
    <>
      <SectionHeading
        title={t('sharing.form.essentials')}
        action={
          <Button
            size="small"
            variant="text"
            label={t(isComplete ? 'sharing.form.clearAll' : 'sharing.form.selectAll')}
            onPress={() => onChange(isComplete ? [] : [...PROFILE_SECTIONS])}
          />
        }
      />
      <RowGroup>{ESSENTIAL_SECTIONS.map(renderRow)}</RowGroup>
      {withheldEssentials.length > 0 && (
        <Banner
          icon="eye-off-outline"
          title={t('sharing.form.withheldTitle')}
          message={t('sharing.form.withheldMessage', {
            checks: formatList(withheldEssentials.map((section) => t(`sharing.check.${section}`))),
          })}
        />
      )}
      <SectionHeading title={t('sharing.form.others')} />
      <RowGroup>{OTHER_SECTIONS.map(renderRow)}</RowGroup>
      <Text variant="caption" color={colors.textSecondary}>
        {t('sharing.form.scope')}
      </Text>
    </>
  );
}
