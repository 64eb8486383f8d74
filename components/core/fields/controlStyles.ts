import { DISABLED_OPACITY, radius, sizes, spacing, typeScale } from '@/constants';
import { createThemedStyles } from '@/hooks/useAppTheme';

/** The frame and text that text, select and date controls share. */
export const useControlStyles = createThemedStyles(({ colors, borderWidth }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.field,
    borderRadius: radius.control,
    borderWidth,
    borderColor: colors.outline,
    backgroundColor: colors.elevation.level3,
  },
  focused: {
    borderColor: colors.secondary,
    outlineColor: colors.secondary,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -2,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
  disabled: { opacity: DISABLED_OPACITY },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    color: colors.onSurface,
    fontFamily: typeScale.bodyLarge.fontFamily,
    fontSize: typeScale.bodyLarge.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
