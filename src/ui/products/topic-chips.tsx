import noop from 'lodash/noop';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { SectionType } from '@/api/generated';
import { Chip } from '@/ui/components';
import { spacing } from '@/ui/tokens';

interface TopicChipsProps {
  ref: Ref<FlatList<SectionType>>;
  topics: SectionType[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** One line of chips. It is a list, so that the selected chip can be scrolled into view. */
export function TopicChips({
  ref,
  topics,
  selectedIndex,
  onSelect,
}: TopicChipsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <FlatList
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      data={topics}
      extraData={selectedIndex}
      keyExtractor={(topic) => topic}
      onScrollToIndexFailed={noop}
      renderItem={({ item: topic, index }) => (
        <Chip
          role="radio"
          label={t(`products.topic.${topic}`)}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(index)}
        />
      )}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
