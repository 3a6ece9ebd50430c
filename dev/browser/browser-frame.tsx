import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Direction } from '@/models/language';

interface BrowserFrameProps {
  direction: Direction;
  children: ReactNode;
}

// A phone draws no focus outline on a text field or a backdrop, and no teal thumb on a switch.
const PHONE_APPEARANCE_CSS = `
  input:focus, textarea:focus, [aria-hidden='true']:focus { outline: none; }
  div:has(+ input[role='switch']) { background-color: white !important; }
`;

/** Gives react-native-web the layout direction, which it reads from a `dir` prop. */
export function BrowserFrame({ direction, children }: BrowserFrameProps): ReactElement {
  const webProps = { dir: direction };

  return (
    <View {...webProps} style={styles.frame}>
      <style>{PHONE_APPEARANCE_CSS}</style>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
