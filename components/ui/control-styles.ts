import { CONTROL_HEIGHT, FONT_FAMILY, RADIUS, SPACE } from '@/constants/theme';

import { createStyleHook } from '../theme/theme';

/** The box that text fields and pickers share. */
export const useControlStyles = createStyleHook((theme) => ({
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: theme.controlBorder,
    backgroundColor: theme.field,
  },
  focusedBox: { borderColor: theme.accent, boxShadow: `0 0 0 1px ${theme.accent}` },
  invalidBox: { borderColor: theme.danger },
  focusedInvalidBox: { boxShadow: `0 0 0 1px ${theme.danger}` },
  value: { flex: 1, fontFamily: FONT_FAMILY.semibold, fontSize: 16, color: theme.text },
}));
