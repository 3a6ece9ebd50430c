import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/ui/components';
import { ReviewNote } from '@/ui/products/review-note';
import { colors, spacing } from '@/ui/tokens';

interface FindingSourceProps {
  source: string;
  isReviewed: boolean;
}

/** A citation can be longer than its finding, so it starts collapsed to one line. */
export function FindingSource({ source, isReviewed }: FindingSourceProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View style={styles.container}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <Text variant="footnote" weight="semibold" color={colors.textSecondary}>
          {t('findings.source')}
        </Text>
        <Text
          variant="footnote"
          color={colors.textSecondary}
          numberOfLines={isExpanded ? undefined : 1}
          style={styles.citation}
        >
          {source}
        </Text>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={16}
          color={colors.textSecondary}
        />
      </Touchable>
      <ReviewNote isReviewed={isReviewed} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderTopWidth: 1, borderTopColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  // Citations are in English, and truncating them right to left would hide their beginning.
  citation: { flex: 1, writingDirection: 'ltr' },
});
