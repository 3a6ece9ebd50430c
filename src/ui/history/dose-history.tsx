import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '@/hooks/use-current-time';
import { useDoseActions } from '@/hooks/use-dose-actions';
import { useRecentDoses } from '@/hooks/use-dose-history';
import type { Medication } from '@/models/records';
import { isInUse } from '@/models/schedule';
import { Button, Card, RowGroup, SectionHeading, Text } from '@/ui/components';
import { colors } from '@/ui/tokens';

import { DoseRow } from './dose-row';
import { DoseSheet } from './dose-sheet';
import { useDoseText } from './use-dose-text';

const PREVIEW_DOSE_COUNT = 3;

/** The latest doses, as a section of Medication Detail. */
export function DoseHistory({ medication }: { medication: Medication }): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { formatDayTime } = useDoseText(now);
  const actions = useDoseActions();
  const doses = useRecentDoses(medication, now);
  const [selectedId, setSelectedId] = useState<string>();
  const selectedDose = doses.find(({ id }) => id === selectedId);

  return (
    <>
      <SectionHeading
        title={t('history.title')}
        action={
          <Button
            label={t('history.seeAll')}
            variant="text"
            size="small"
            onPress={() => router.push(`/medication/${medication.id}/history`)}
          />
        }
      />
      {doses.length === 0 ? (
        <Card tone="muted">
          <Text color={colors.textSecondary}>{t('history.noRecentDoses')}</Text>
        </Card>
      ) : (
        <RowGroup>
          {doses.slice(0, PREVIEW_DOSE_COUNT).map((dose) => (
            <DoseRow
              key={dose.id}
              dose={dose}
              title={formatDayTime(dose.time)}
              now={now}
              onPress={() => setSelectedId(dose.id)}
            />
          ))}
        </RowGroup>
      )}
      {medication.frequency === 'asNeeded' && isInUse(medication, now) && (
        <Button
          label={t('history.logNow')}
          icon="checkmark"
          variant="secondary"
          size="medium"
          onPress={() => actions.logAsNeededDose(medication)}
        />
      )}
      {selectedDose && (
        <DoseSheet
          dose={selectedDose}
          now={now}
          actions={actions}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </>
  );
}
