import {createThemedStyles} from '../../contexts/ThemeContext';
import {
  CONTROL_HEIGHT,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
} from '../../styles/layout';

/** The outline that text inputs and picker buttons share. */
export const useFieldStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  smallBox: {minHeight: MIN_TOUCH_SIZE},
}));
