import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n';
import type { MedicinePair } from '@/models/interaction-grid';
import { Sheet } from '@/ui/components';

import { FindingCard, joinNames } from './finding-card';
import { StatusPanel } from './status-panel';

interface PairSheetProps {
  pair: MedicinePair;
  onClose: () => void;
}

/** The findings behind one cell of the grid, or the reason why it has none. */
export function PairSheet({ pair, onClose }: PairSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const medicines = [pair.first, pair.second];
  const unassessedNames = medicines.flatMap(({ name, isAssessed }) => (isAssessed ? [] : name));

  const title =
    pair.findings.length > 0
      ? t('screening.findingCount', { count: pair.findings.length })
      : joinNames(medicines.map(({ name }) => name));

  return (
    <Sheet isVisible hasSafetyNotice title={title} onClose={onClose}>
      {pair.findings.map((finding) => (
        <FindingCard key={finding.id} isInitiallyExpanded finding={finding} medicines={medicines} />
      ))}
      {unassessedNames.length > 0 && (
        <StatusPanel
          state="grey"
          message={t('screening.grid.uncheckedPair', { names: formatList(unassessedNames) })}
        />
      )}
      {pair.state === 'clear' && (
        <StatusPanel state="green" message={t('screening.grid.clearPair')} />
      )}
    </Sheet>
  );
}
