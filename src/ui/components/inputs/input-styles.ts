import { StyleSheet } from 'react-native';

import { colors, fontFamilies, radii, spacing } from '@/ui/tokens';

export const inputStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.brand },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
  // Unlike a Text, a TextInput treats `textAlign` as a physical side in a right-to-left layout.
  ltr: { textAlign: 'left', writingDirection: 'ltr' },
  rtl: { textAlign: 'right', writingDirection: 'rtl' },
});
