import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { type Tone, TONES } from '../../theme/tones';

export type IconName = keyof typeof Ionicons.glyphMap;
export const ICON_FONT_ASSET = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'primary' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}

export function IconTile({ name, tone = 'primary' }: { name: IconName; tone?: Tone }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[TONES[tone].background] }]}>
      <Icon name={name} color={TONES[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADII.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
