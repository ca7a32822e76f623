import { createStyles, radii, spacing } from '@/src/theme';

export const useStyles = createStyles(({ colors }) => ({
  frame: {
    flex: 1,
    minHeight: 200,
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radii.hero,
    backgroundColor: colors.videoPlaceholder,
  },
  video: { flex: 1, width: '100%' },
  overlay: {
    position: 'absolute',
    top: 10,
    bottom: 10,
    start: 10,
    end: 10,
    padding: spacing.xs - 2,
    borderWidth: 2,
    borderRadius: radii.card,
  },
  blocked: {
    flexGrow: 1,
    borderRadius: radii.hero,
    backgroundColor: colors.inset,
  },
}));
