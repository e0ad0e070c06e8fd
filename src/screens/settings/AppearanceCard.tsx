import { AppText } from '../../components/shared/AppText';
import { ListCard } from '../../components/shared/Card';
import { ReflowRow } from '../../components/shared/Flex';
import { playHaptic } from '../../components/shared/haptics';
import { Icon, type IconName } from '../../components/shared/Icon';
import { InfoRow } from '../../components/shared/ListRow';
import { SwitchRow } from '../../components/shared/SwitchRow';
import { Touchable } from '../../components/shared/Touchable';
import { useLayout } from '../../hooks/useLayout';
import { useSetting } from '../../state/AppContext';
import { RADII, SPACING } from '../../theme/metrics';
import { useIsMotionReduced } from '../../theme/ReducedMotionContext';
import { createThemedStyles } from '../../theme/ThemeContext';
import { THEME_PREFERENCES, type ThemePreference } from '../../types/models';
import { useSavePreferences } from './useSavePreferences';

const THEME_TILES: Record<ThemePreference, { label: string; icon: IconName }> = {
  light: { label: 'Light', icon: 'sunny-outline' },
  dark: { label: 'Dark', icon: 'moon-outline' },
  system: { label: 'System', icon: 'contrast-outline' },
};

function ThemeTile({ themePreference }: { themePreference: ThemePreference }) {
  const styles = useStyles();
  const { isStacked } = useLayout();
  const savePreferences = useSavePreferences();
  const isSelected = useSetting('themePreference') === themePreference;
  const { label, icon } = THEME_TILES[themePreference];
  const color = isSelected ? 'primary' : 'secondaryText';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={label}
      onPress={() => {
        playHaptic('selection');
        void savePreferences({ themePreference });
      }}
      style={[styles.tile, !isStacked && styles.equalWidth, isSelected && styles.selectedTile]}
    >
      <Icon name={icon} size={22} color={color} />
      <AppText variant="small" weight={isSelected ? 'semibold' : 'regular'} color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function AppearanceCard() {
  const styles = useStyles();
  const savePreferences = useSavePreferences();
  const celebrationsOn = useSetting('celebrationsOn');
  const isMotionReduced = useIsMotionReduced();

  return (
    <ListCard title="Appearance">
      <ReflowRow role="radiogroup" accessibilityLabel="Theme" gap="xs" style={styles.tiles}>
        {THEME_PREFERENCES.map((preference) => (
          <ThemeTile key={preference} themePreference={preference} />
        ))}
      </ReflowRow>
      <SwitchRow
        accessibilityLabel="Celebrations"
        isOn={celebrationsOn}
        onChange={(isOn) => savePreferences({ celebrationsOn: isOn })}
      >
        <InfoRow icon="sparkles-outline" title="Celebrations" subtitle="Confetti at milestones" />
      </SwitchRow>
      <InfoRow
        icon="accessibility-outline"
        title="Reduced motion"
        subtitle={`${isMotionReduced ? 'On' : 'Off'}, following your phone’s setting`}
      />
    </ListCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tiles: { paddingVertical: SPACING.sm },
  tile: {
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  equalWidth: { flex: 1 },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
