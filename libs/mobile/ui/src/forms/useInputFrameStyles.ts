import { radius, size } from '@covey/design-tokens';
import { createStyles } from '../theme/createStyles';

/** The outline that text fields and picker fields share. */
export const useInputFrameStyles = createStyles(({ colors }) => ({
  frame: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: size.hairline,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.brand, boxShadow: `inset 0 0 0 1px ${colors.brand}` },
  invalid: { borderColor: colors.error, boxShadow: `inset 0 0 0 1px ${colors.error}` },
}));
