import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { colors } from '@/ui/tokens';

import { MedicineDrawing } from './medicine-drawing';

const tileSizes = { small: 40, medium: 48, large: 72 } as const;

interface MedicineTileProps {
  doseForm?: string | null;
  size?: keyof typeof tileSizes;
}

export function MedicineTile({ doseForm, size = 'medium' }: MedicineTileProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={tileSizes[size]} height={tileSizes[size]} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={14} fill={colors.brandBackground} />
        <MedicineDrawing doseForm={doseForm ?? 'other'} />
      </Svg>
    </View>
  );
}
