import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile, Text } from '@/ui/components';
import { LanguageToggle } from '@/ui/language/language-toggle';
import { spacing } from '@/ui/tokens';

/** The toggle moves below the label on a narrow screen or with large text. */
export function LanguageRow(): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <View style={styles.label}>
        <IconTile name="language-outline" />
        <Text variant="subheading" weight="medium">
          {t('language.label')}
        </Text>
      </View>
      <View style={styles.toggle}>
        <LanguageToggle />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  label: { flexDirection: 'row', flexGrow: 100, alignItems: 'center', gap: spacing.md },
  toggle: { flexGrow: 1 },
});
