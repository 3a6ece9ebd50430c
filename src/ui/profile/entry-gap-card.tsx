import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { UnassessedInput } from '@/api/generated';
import { isolateText, useFormatters } from '@/i18n';
import type { EntryTerm } from '@/models/profile/entries';
import { Button, Card, Icon, Text } from '@/ui/components';
import { colors, spacing } from '@/ui/tokens';

interface EntryGapCardProps {
  gap: UnassessedInput;
  onConfirm: (term: EntryTerm) => void;
  onOpenPicker: () => void;
}

/** Explains an entry that the server could not resolve, and offers the ways to resolve it. */
export function EntryGapCard({ gap, onConfirm, onOpenPicker }: EntryGapCardProps): ReactElement {
  const { t } = useTranslation();
  const { selectLocalizedText } = useFormatters();
  const terms = gap.suggestions.map((suggestion) => ({
    label: selectLocalizedText(suggestion, 'name'),
    code: suggestion.code,
  }));

  return (
    <Card tone="brand">
      <View style={styles.titleRow}>
        <Icon name="help-circle-outline" color={colors.brand} />
        <Text variant="label" color={colors.brand} style={styles.title}>
          {t('profile.gap.title')}
        </Text>
      </View>
      <Text>{t(gap.preventsGreen ? 'profile.gap.notAssessed' : 'profile.gap.partlyChecked')}</Text>
      {terms.map((term) => (
        <Button
          key={term.label}
          size="small"
          icon="checkmark"
          label={t('profile.gap.confirm', { name: isolateText(term.label) })}
          onPress={() => onConfirm(term)}
        />
      ))}
      <Button
        size="small"
        variant="secondary"
        icon="search"
        label={t('profile.gap.openPicker')}
        onPress={onOpenPicker}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
