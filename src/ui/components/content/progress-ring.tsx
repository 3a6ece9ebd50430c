import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '@/ui/tokens';

import { Text } from './text';

interface ProgressRingProps {
  value: number;
  total: number;
  label: string;
  size?: number;
}

const STROKE_WIDTH = 7;

export function ProgressRing({ value, total, label, size = 60 }: ProgressRingProps): ReactElement {
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const fraction = total > 0 ? Math.min(value / total, 1) : 0;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth: STROKE_WIDTH };
  const countText = `${value}/${total}`;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={colors.brandTint} fill={colors.surface} />
        {fraction > 0 && (
          <Circle
            {...circleProps}
            stroke={colors.brand}
            fill="none"
            strokeLinecap="round"
            strokeDasharray={`${circumference * fraction} ${circumference}`}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.count]}>
        <Text
          variant={countText.length > 4 ? 'footnote' : 'label'}
          weight="bold"
          color={colors.brand}
          allowFontScaling={false}
        >
          {countText}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { alignItems: 'center', justifyContent: 'center' },
});
