import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '@/ui/tokens';

import { scenes } from './scenes';

export type IllustrationName = keyof typeof scenes;

interface IllustrationProps {
  name: IllustrationName;
  width?: number;
}

export function Illustration({ name, width = 200 }: IllustrationProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.8} viewBox="0 0 200 160">
        <Circle cx={100} cy={80} r={72} fill={colors.brandBackground} />
        <Circle cx={24} cy={44} r={5} fill={colors.brandTint} />
        <Circle cx={182} cy={108} r={3.5} fill={colors.brandTint} />
        <Path
          d="M172 24v12M166 30h12"
          stroke={colors.brandLight}
          strokeWidth={3}
          strokeLinecap="round"
        />
        {scenes[name]}
      </Svg>
    </View>
  );
}
