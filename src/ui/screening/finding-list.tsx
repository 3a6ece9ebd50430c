import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreeningResult } from '@/api/generated';
import { groupFindingsByColor } from '@/models/screening';
import { SectionHeading, Text } from '@/ui/components';
import { colors } from '@/ui/tokens';

import { FindingCard } from './finding-card';

/** The findings by color, worst first. The worst one starts expanded. */
export function FindingList({ result }: { result: ScreeningResult }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      {groupFindingsByColor(result.findings).map(({ color, findings }, groupIndex) => (
        <Fragment key={color}>
          <SectionHeading
            title={t(color === 'green' ? 'screening.forInformation' : `safety.state.${color}`)}
            action={
              <Text variant="caption" color={colors.textSecondary}>
                {t('screening.findingCount', { count: findings.length })}
              </Text>
            }
          />
          {findings.map((finding, index) => (
            <FindingCard
              key={finding.id}
              finding={finding}
              medicines={result.medicines}
              isInitiallyExpanded={groupIndex === 0 && index === 0}
            />
          ))}
        </Fragment>
      ))}
    </>
  );
}
