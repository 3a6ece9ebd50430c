import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, Icon, Text, Touchable } from '@/ui/components';
import { colors, radii, spacing } from '@/ui/tokens';

interface EntryChipProps {
  name: string;
  hasNote: boolean;
  isUnresolved: boolean;
  onPress: () => void;
}

export function EntryChip({ name, hasNote, isUnresolved, onPress }: EntryChipProps): ReactElement {
  const { t } = useTranslation();

  if (!isUnresolved) {
    return (
      <Chip label={name} icon={hasNote ? 'document-text-outline' : undefined} onPress={onPress} />
    );
  }
  return (
    <Touchable
      aria-label={t('profile.gap.entryLabel', { name })}
      onPress={onPress}
      style={styles.unresolvedChip}
    >
      <Icon name="help-circle-outline" size={18} color={colors.brand} />
      <Text variant="label" weight="medium" color={colors.brand} style={styles.name}>
        {name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  unresolvedChip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.brand,
    borderRadius: radii.sheet,
  },
  name: { flexShrink: 1 },
});
