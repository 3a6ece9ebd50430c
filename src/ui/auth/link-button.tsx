import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/ui/components';

/** A form's secondary action, aligned with the start of its fields. */
export function LinkButton(
  props: Pick<ButtonProps, 'label' | 'onPress' | 'isLoading'>,
): ReactElement {
  return <Button {...props} variant="text" size="small" style={styles.link} />;
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
