import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  plain: 'primary',
  destructive: 'error',
  destructivePrimary: 'onPrimary',
} as const satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, isDisabled, isBusy, style } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText weight="semibold" color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<ButtonProps, 'isBusy'> {
  icon: IconName;
}

/** `label` is spoken, not drawn. */
export function IconButton(props: IconButtonProps) {
  const { label, onPress, variant = 'plain', icon, isDisabled, style } = props;
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.iconButton, styles[variant], style]}
    >
      <Icon name={icon} size={24} color={LABEL_COLORS[variant]} />
    </Touchable>
  );
}

export function Chip({ label, icon, onPress }: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>) {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      style={[styles.button, styles.secondary, styles.chip]}
    >
      {icon && <Icon name={icon} size={18} />}
      <AppText variant="small" weight="semibold" color="primary">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    paddingHorizontal: 14,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  primary: { backgroundColor: colors.primary },
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.summaryOutline,
  },
  plain: {},
  destructive: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
  destructivePrimary: { backgroundColor: colors.error },
}));
