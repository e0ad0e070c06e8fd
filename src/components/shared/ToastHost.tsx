import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { useSetting } from '../../state/AppContext';
import {
  AD_BANNER_HEIGHT,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
  TAB_BAR_HEIGHT,
} from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon } from './Icon';
import type { ToastAction } from './toast';
import { Touchable } from './Touchable';

type ToastViewProps = ToastConfigParams<{ action?: ToastAction }>;

function ToastView({ type, text1, props: { action }, hide }: ToastViewProps) {
  const styles = useStyles();
  const { contentWidth } = useLayout();
  const isError = type === 'error';
  useAnnouncement(action ? `${text1}. ${action.label} is available.` : text1);

  return (
    <Row gap="xs" style={[styles.toast, isError && styles.errorToast, { width: contentWidth }]}>
      {isError && <Icon name="alert-circle" color="onPrimary" />}
      <AppText
        variant="small"
        color={isError ? 'onPrimary' : 'onInverseSurface'}
        style={styles.message}
      >
        {text1}
      </AppText>
      {action && (
        <Touchable
          accessibilityLabel={action.label}
          // The toast's pan responder would take over a tap that moves by 2 points.
          cancelable={false}
          onPress={() => {
            hide();
            action.onPress();
          }}
          style={styles.action}
        >
          <AppText
            variant="small"
            weight="semibold"
            color={isError ? 'onPrimary' : 'inverseAction'}
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

/** The library keeps a hidden toast mounted, where a screen reader would still find it. */
function renderToast(params: ToastViewProps) {
  return params.isVisible && <ToastView {...params} />;
}

// The library starts with a hidden toast of the type "success".
const TOAST_CONFIG: ToastConfig = { info: renderToast, error: renderToast, success: renderToast };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const bannerClearance = useSetting('isPro') ? 0 : AD_BANNER_HEIGHT + SPACING.xs;
  return (
    <Toast
      config={TOAST_CONFIG}
      swipeable={false}
      topOffset={insets.top + SPACING.xs}
      bottomOffset={insets.bottom + TAB_BAR_HEIGHT + bannerClearance + SPACING.lg}
    />
  );
}

const useStyles = createThemedStyles(({ colors, raisedShadow }) => ({
  toast: {
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: raisedShadow,
  },
  errorToast: { backgroundColor: colors.error },
  message: { flex: 1, paddingVertical: SPACING.sm },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
