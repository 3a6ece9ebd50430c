import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type FlatList } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import {
  Carousel,
  Pagination,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';

import type { ProductDetail, SectionType } from '@/api/generated';
import { Card, IconTile, SectionHeading, Text, type IconName } from '@/ui/components';
import { colors, radii, spacing } from '@/ui/tokens';

import { TopicChips } from './topic-chips';
import { TopicContent } from './topic-content';

const topicIcons: Record<SectionType, IconName> = {
  indication: 'medkit-outline',
  dosing: 'calculator-outline',
  contraindication: 'ban-outline',
  warning: 'megaphone-outline',
  precaution: 'hand-left-outline',
  interaction: 'git-compare-outline',
  adverseReaction: 'pulse-outline',
  labEffect: 'flask-outline',
  administration: 'water-outline',
  food: 'restaurant-outline',
  missedDose: 'time-outline',
  storage: 'file-tray-outline',
};

const UNMEASURED_PAGE_HEIGHT = 120;
const SWIPE_THRESHOLD = 12;
const SNAP_MOMENTUM_SECONDS = 0.15;

/** Leaves vertical drags to the screen's scroll view. */
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture
    .activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
    .failOffsetY([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
}

interface TopicCarouselProps {
  title: string;
  product: ProductDetail;
  /** Must not change while the carousel is mounted. */
  topics: SectionType[];
  initialTopic?: SectionType;
}

/** One page for each topic. The carousel takes the height of the selected page. */
export function TopicCarousel({
  title,
  product,
  topics,
  initialTopic,
}: TopicCarouselProps): ReactElement {
  const { t } = useTranslation();
  const initialIndex = initialTopic ? Math.max(topics.indexOf(initialTopic), 0) : 0;
  const carouselRef = useRef<CarouselRef>(null);
  const chipsRef = useRef<FlatList<SectionType>>(null);
  const progress = useSharedValue(initialIndex);
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const [pageHeights, setPageHeights] = useState<Record<number, number>>({});
  const [pageWidth, setPageWidth] = useState(useWindowDimensions().width - 2 * spacing.screen);

  function selectChip(index: number): void {
    if (index === selectedIndex) return;
    setSelectedIndex(index);
    chipsRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }

  function selectPage(index: number): void {
    selectChip(index);
    carouselRef.current?.scrollTo({ index, animated: false });
  }

  function renderPage({ item: topic, index }: { item: SectionType; index: number }): ReactElement {
    return (
      <View
        style={styles.page}
        onLayout={({ nativeEvent: { layout } }) =>
          setPageHeights((heights) => ({ ...heights, [index]: layout.height }))
        }
      >
        <View style={styles.pageHeader}>
          <IconTile name={topicIcons[topic]} size={32} />
          <Text role="heading" variant="label" style={styles.pageTitle}>
            {t(`products.topic.${topic}`)}
          </Text>
        </View>
        <TopicContent product={product} topic={topic} />
      </View>
    );
  }

  return (
    <>
      <SectionHeading title={title} />
      <TopicChips
        ref={chipsRef}
        topics={topics}
        selectedIndex={selectedIndex}
        onSelect={selectPage}
      />
      <Card style={styles.card}>
        <View onLayout={({ nativeEvent: { layout } }) => setPageWidth(layout.width || pageWidth)}>
          <Carousel
            ref={carouselRef}
            data={topics}
            renderItem={renderPage}
            loop={false}
            // The "page" mode returns a slow drag to its page, however far it went.
            snapMode="nearest"
            snapMomentum={SNAP_MOMENTUM_SECONDS}
            defaultIndex={initialIndex}
            itemSize={pageWidth}
            progress={progress}
            onSnapToItem={selectChip}
            onConfigurePanGesture={configurePanGesture}
            style={{
              width: pageWidth,
              height: pageHeights[selectedIndex] || UNMEASURED_PAGE_HEIGHT,
            }}
          />
        </View>
        {topics.length > 1 && (
          <Pagination
            count={topics.length}
            progress={progress}
            containerStyle={styles.pagination}
            dotStyle={styles.dot}
            activeDotStyle={styles.activeDot}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, gap: spacing.md },
  // An absolute page takes the height of its text, whatever the carousel's current height.
  page: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  pageHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  pageTitle: { flex: 1 },
  pagination: { alignSelf: 'center', gap: 6 },
  dot: { width: 6, height: 6, borderRadius: radii.full, backgroundColor: colors.brandTint },
  activeDot: { width: 16, height: 6, borderRadius: radii.full, backgroundColor: colors.brand },
});
