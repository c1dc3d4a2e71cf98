import { createStyles, radius, size, spacing } from '@covey/mobile/ui';

export const useOptionCardStyles = createStyles(({ colors }) => ({
  card: {
    minHeight: size.row,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: size.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The padding compensates for the wider border, so the content does not move.
  highlighted: {
    paddingHorizontal: spacing.lg - size.hairline,
    paddingVertical: spacing.md - size.hairline,
    borderWidth: 2 * size.hairline,
    borderColor: colors.brand,
  },
}));
