import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreeningResult } from '@/api/generated';
import { useFormatters } from '@/i18n';
import { collectGaps, type UnassessedMedicine } from '@/models/screening';
import { ListRow, RowGroup, SectionHeading } from '@/ui/components';
import { SafetyIcon } from '@/ui/safety';

/** What the screening could not check, each with its cause and what to do about it. */
export function GapList({ result }: { result: ScreeningResult }): ReactElement | null {
  const { t } = useTranslation();
  const { formatList, selectLocalizedText } = useFormatters();
  const { medicines, unresolvedEntries, withheldSections } = collectGaps(result);
  if (medicines.length + unresolvedEntries.length + withheldSections.length === 0) return null;

  function describeMedicineGap({ substanceGaps }: UnassessedMedicine): string {
    if (substanceGaps.length === 0) return t('screening.gap.medication');
    const names = substanceGaps.map(({ nameEn, nameAr }) =>
      selectLocalizedText({ nameEn: nameEn ?? '', nameAr: nameAr ?? '' }, 'name'),
    );
    return t('screening.gap.noContent', { substances: formatList(names) });
  }

  const icon = <SafetyIcon isDecorative state="grey" />;

  return (
    <>
      <SectionHeading title={t('screening.notChecked')} />
      <RowGroup>
        {medicines.map((medicine) => (
          <ListRow
            key={medicine.subjectId}
            leading={icon}
            title={medicine.name}
            subtitle={describeMedicineGap(medicine)}
          />
        ))}
        {unresolvedEntries.map(({ recordId, nameEn, section }) => (
          <ListRow
            key={recordId}
            leading={icon}
            title={nameEn ?? ''}
            subtitle={t('screening.gap.unresolvedEntry', {
              section: section ? t(`profile.section.${section}`) : '',
            })}
          />
        ))}
        {withheldSections.length > 0 && (
          <ListRow
            leading={icon}
            title={t('patients.notShared')}
            subtitle={t('screening.gap.sectionNotShared', {
              names: formatList(withheldSections.map((section) => t(`profile.section.${section}`))),
            })}
          />
        )}
      </RowGroup>
    </>
  );
}
