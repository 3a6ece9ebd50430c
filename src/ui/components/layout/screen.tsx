import type { ReactElement, ReactNode } from 'react';
import {
  FlatList,
  RefreshControl,
  StyleSheet,
  View,
  type FlatListProps,
  type RefreshControlProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { colors, spacing } from '@/ui/tokens';

import { FormScrollView, type FormScrollViewProps } from './form-scroll-view';
import { getTitleBlockProps, ScreenFrame, type ScreenFrameProps } from './screen-frame';
import { TitleBlock } from './screen-header';

interface BodyProps extends ScreenFrameProps {
  /** Enables pull to refresh. */
  onRefresh?: () => void;
  isRefreshing?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

function renderRefreshControl({
  onRefresh,
  isRefreshing = false,
}: BodyProps): ReactElement<RefreshControlProps> | undefined {
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        tintColor={colors.brand}
        colors={[colors.brand]}
      />
    )
  );
}

function getContentStyle({ hasBackButton, contentStyle }: BodyProps): StyleProp<ViewStyle> {
  return [styles.content, hasBackButton && styles.contentBelowBackHeader, contentStyle];
}

interface ScreenProps extends BodyProps {
  /** For scrolling to a section. The screen's children are direct children of the scroll view. */
  scrollViewProps?: Pick<FormScrollViewProps, 'ref' | 'onContentSizeChange' | 'onTouchStart'>;
  children?: ReactNode;
}

export function Screen({ scrollViewProps, children, ...props }: ScreenProps): ReactElement {
  return (
    <ScreenFrame {...props}>
      <FormScrollView
        {...scrollViewProps}
        contentContainerStyle={getContentStyle(props)}
        refreshControl={renderRefreshControl(props)}
      >
        <TitleBlock {...getTitleBlockProps(props)} />
        {children}
      </FormScrollView>
    </ScreenFrame>
  );
}

interface ListScreenProps<Item>
  extends
    BodyProps,
    Pick<FlatListProps<Item>, 'data' | 'renderItem' | 'keyExtractor' | 'onEndReached'> {
  /** Shown between the title and the first item. */
  listHeader?: ReactNode;
  listFooter?: ReactElement | null;
  /** Shown when `data` is empty: a skeleton, or an empty, error or offline state. */
  emptyContent?: ReactElement | null;
}

/** A screen whose body is a virtualized list. */
export function ListScreen<Item>({
  data,
  renderItem,
  keyExtractor,
  onEndReached,
  listHeader,
  listFooter,
  emptyContent,
  ...props
}: ListScreenProps<Item>): ReactElement {
  return (
    <ScreenFrame {...props}>
      <FlatList
        data={data}
        renderItem={renderItem}
        keyExtractor={keyExtractor}
        onEndReached={onEndReached}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <TitleBlock {...getTitleBlockProps(props)} />
            {listHeader}
          </View>
        }
        ListEmptyComponent={emptyContent}
        ListFooterComponent={listFooter}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={getContentStyle(props)}
        refreshControl={renderRefreshControl(props)}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxl,
  },
  contentBelowBackHeader: { paddingTop: spacing.xs },
  listHeader: { gap: spacing.md },
});
