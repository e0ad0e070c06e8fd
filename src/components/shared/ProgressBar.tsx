import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { RADII } from '../../theme/metrics';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';

/** Decorative: the text beside it gives the figure. */
export function ProgressBar({
  fraction,
  color = 'primary',
}: {
  fraction: number;
  color?: ColorName;
}) {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[color];
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.bar, { width: `${Math.min(1, fraction) * 100}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { borderRadius: RADII.pill, backgroundColor: colors.outline },
  bar: { height: 6, borderRadius: RADII.pill },
}));
