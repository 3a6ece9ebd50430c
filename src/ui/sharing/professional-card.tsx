import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProfessionalSummary } from '@/api/generated';
import { isolateText } from '@/i18n';
import { Avatar, ListRow, RowGroup } from '@/ui/components';

interface ProfessionalCardProps {
  professional: ProfessionalSummary;
  onPress?: () => void;
  children?: ReactNode;
}

export function ProfessionalCard({
  professional,
  ...rowProps
}: ProfessionalCardProps): ReactElement {
  const { t } = useTranslation();
  const { displayName, role, licenceNo } = professional;

  return (
    <RowGroup>
      <ListRow
        {...rowProps}
        leading={<Avatar name={displayName} />}
        title={displayName}
        subtitle={`${t(`account.role.${role}`)} · ${isolateText(licenceNo)}`}
      />
    </RowGroup>
  );
}
