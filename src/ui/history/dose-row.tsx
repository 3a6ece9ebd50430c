import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getDoseState, type Dose } from '@/models/schedule';
import { ListRow } from '@/ui/components';

import { DoseStateTag } from './dose-state-tag';
import { useDoseText } from './use-dose-text';

interface DoseRowProps {
  dose: Dose;
  title: string;
  now: number;
  onPress?: () => void;
}

export function DoseRow({ dose, title, now, onPress }: DoseRowProps): ReactElement {
  const { formatDetail } = useDoseText(now);
  return (
    <ListRow
      title={title}
      subtitle={formatDetail(dose)}
      trailing={
        <View>
          <DoseStateTag state={getDoseState(dose, now)} />
        </View>
      }
      onPress={onPress}
    />
  );
}
