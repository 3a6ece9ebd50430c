import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Direction } from '@/models/language';

interface BrowserFrameProps {
  direction: Direction;
  children: ReactNode;
}

/** Gives react-native-web the layout direction, which it reads from a `dir` prop. */
export function BrowserFrame({ direction, children }: BrowserFrameProps): ReactElement {
  const webProps = { dir: direction };

  return (
    <View {...webProps} style={styles.frame}>
      {/* A phone draws no focus outline inside a text field. */}
      <style>{'input:focus, textarea:focus { outline: none; }'}</style>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
