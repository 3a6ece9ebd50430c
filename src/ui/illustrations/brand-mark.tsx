import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { colors } from '@/ui/tokens';

/** An SVG group with the shield and capsule, 110 by 128 and centered on the origin. */
export function BrandMark({ transform }: { transform: string }): ReactElement {
  return (
    <G transform={transform}>
      <Path
        d="M0-64l48 17a10 10 0 0 1 7 10v28C55 25 33 51 0 64-33 51-55 25-55-9v-28a10 10 0 0 1 7-10z"
        fill={colors.brand}
      />
      <G transform="translate(0 -2) rotate(45)">
        <Path d="M-15 0v-21a15 15 0 0 1 30 0V0z" fill={colors.surface} />
        <Path d="M-15 0v21a15 15 0 0 0 30 0V0z" fill={colors.brandLight} />
      </G>
    </G>
  );
}
