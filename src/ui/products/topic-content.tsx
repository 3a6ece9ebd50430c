import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProductDetail, SectionType } from '@/api/generated';
import { useFormatters } from '@/i18n';
import { groupTopicSections } from '@/models/product-information';
import { Tag, Text } from '@/ui/components';
import { colors, spacing } from '@/ui/tokens';

interface TopicContentProps {
  product: ProductDetail;
  topic: SectionType;
}

export function TopicContent({ product, topic }: TopicContentProps): ReactElement {
  const { t } = useTranslation();
  const { selectLocalizedText } = useFormatters();
  const groups = groupTopicSections(product, topic);

  if (groups.length === 0) {
    return (
      <Text color={colors.textSecondary}>
        {t(topic === 'missedDose' ? 'products.noMissedDoseAdvice' : 'products.noTopicText')}
      </Text>
    );
  }

  return (
    <View style={styles.groups}>
      {groups.map(({ substance, sections }) => (
        <View key={substance?.id ?? product.id} style={styles.group}>
          {substance && <Tag tone="brand" label={selectLocalizedText(substance, 'name')} />}
          {sections.map((section) => (
            <View key={section.id} style={styles.section}>
              {sections.length > 1 && (
                <Text aria-hidden weight="bold" color={colors.brand}>
                  •
                </Text>
              )}
              <Text style={styles.text}>{selectLocalizedText(section, 'text')}</Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.lg },
  group: { gap: spacing.sm },
  section: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
