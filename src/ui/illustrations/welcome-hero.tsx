import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import { colors } from '@/ui/tokens';

import { BrandMark } from './brand-mark';
import { MedicineDrawing } from './medicine-drawing';

const WIDTH = 340;
const HEIGHT = 270;

const satellites = [
  { doseForm: 'capsule', transform: 'translate(6 26) rotate(-10) scale(1.25)' },
  { doseForm: 'tablet', transform: 'translate(278 152) rotate(10) scale(1.2)' },
  { doseForm: 'liquid', transform: 'translate(38 184) rotate(8) scale(1.05)' },
];

export function WelcomeHero({ height }: { height: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={(height * WIDTH) / HEIGHT} height={height} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Circle cx={170} cy={126} r={122} fill={colors.brandBackground} />
        <BrandMark transform="translate(170 126)" />
        {satellites.map(({ doseForm, transform }) => (
          <G key={doseForm} transform={transform}>
            <Rect
              x={-1.5}
              y={-1.5}
              width={51}
              height={51}
              rx={15}
              fill={colors.brandBackground}
              stroke={colors.background}
              strokeWidth={3}
            />
            <MedicineDrawing doseForm={doseForm} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
