import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatters } from '@/i18n';
import { fromWallTime } from '@/models/schedule';
import type { DayStatus, WeekDay } from '@/models/today';
import { useServices } from '@/providers/services-provider';
import { Icon, Text, Touchable, type IconName } from '@/ui/components';
import { colors, controlHeights, radii, spacing } from '@/ui/tokens';

interface WeekStripProps {
  week: WeekDay[];
  selectedDay: number;
  onSelectDay: (wallDay: number) => void;
}

const statusIcons: Record<DayStatus, IconName> = {
  empty: 'remove',
  inProgress: 'time-outline',
  allTaken: 'checkmark-circle',
  someTaken: 'remove-circle-outline',
  noneTaken: 'close-circle-outline',
};

// Seven columns leave no room for larger text. Each day's label is read in full by a screen reader.
const MAX_FONT_SCALE = 1.2;

export function WeekStrip({ week, selectedDay, onSelectDay }: WeekStripProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { haptics } = useServices();
  // On a narrow phone the strip extends into the screen's padding to keep 44-point targets.
  const freeWidth =
    useWindowDimensions().width - 2 * spacing.screen - week.length * controlHeights.small;

  function renderDay({ wallDay, status, counts: { taken, total } }: WeekDay): ReactElement {
    const date = new Date(fromWallTime(wallDay));
    const isSelected = wallDay === selectedDay;
    const progress = total > 0 ? t('today.progress', { taken, total }) : t('today.summary.empty');
    const iconColor = status === 'allTaken' ? colors.brand : colors.textSecondary;
    return (
      <Touchable
        key={wallDay}
        role="radio"
        aria-checked={isSelected}
        aria-label={`${formatDate(date, 'full')}: ${progress}`}
        style={[styles.day, isSelected && styles.selectedDay]}
        onPress={() => {
          haptics.playFeedback('selection');
          onSelectDay(wallDay);
        }}
      >
        <Text
          variant="footnote"
          color={isSelected ? colors.brandTint : colors.textSecondary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatDate(date, 'shortWeekday')}
        </Text>
        <Text
          variant="subheading"
          weight="bold"
          color={isSelected ? colors.textInverse : colors.text}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {date.getDate()}
        </Text>
        <Icon
          name={statusIcons[status]}
          size={16}
          color={isSelected ? colors.textInverse : iconColor}
        />
      </Touchable>
    );
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('today.week')}
      style={[styles.strip, { marginHorizontal: Math.min(0, freeWidth / 2) }]}
    >
      {week.map(renderDay)}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', paddingVertical: 7, borderRadius: radii.md },
  selectedDay: { backgroundColor: colors.brand },
});
