import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListRow, Tag, type IconName } from '@/ui/components';
import { colors } from '@/ui/tokens';

interface TermRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isRecorded: boolean;
  onPress: () => void;
}

/** A choice in the picker. One that the profile already holds cannot be chosen again. */
export function TermRow({ isRecorded, onPress, ...rowProps }: TermRowProps): ReactElement {
  const { t } = useTranslation();

  if (isRecorded) {
    const tag = <Tag tone="brand" icon="checkmark" label={t('profile.picker.added')} />;
    return <ListRow {...rowProps}>{tag}</ListRow>;
  }
  return (
    <ListRow {...rowProps} trailing={<Icon name="add" color={colors.brand} />} onPress={onPress} />
  );
}
