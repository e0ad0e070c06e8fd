import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useLayout } from '../../hooks/useLayout';
import { DURATIONS_MS, RADII, SPACING } from '../../theme/metrics';
import { useIsMotionReduced } from '../../theme/ReducedMotionContext';
import { createThemedStyles } from '../../theme/ThemeContext';
import { Heading } from '../shared/AppText';
import { IconButton } from '../shared/Button';
import { Column, Row } from '../shared/Flex';
import { moveScreenReaderFocus } from '../shared/screenReaderFocus';
import { useSheetControls } from './SheetHost';

const ANIMATION_CONFIG = { duration: DURATIONS_MS.sheet };

interface SheetProps {
  title: string;
  /** Keeps a stray tap or swipe from discarding typed text. */
  hasUnsavedText?: boolean;
  /** Leaves vertical drags to the content; only the handle then moves the sheet. */
  hasDraggableContent?: boolean;
  children: ReactNode;
}

// The library's own handle and background present themselves to screen readers as sliders.
function SheetHandle() {
  return <View style={useStyles().handle} />;
}

function SheetBackground({ style }: Pick<ViewProps, 'style'>) {
  return <View style={[style, useStyles().background]} />;
}

export function Sheet({ title, hasUnsavedText, hasDraggableContent, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { sideMargin } = useLayout();
  const isMotionReduced = useIsMotionReduced();
  const { isClosing, closeSheet } = useSheetControls();
  const sheetRef = useRef<BottomSheet>(null);
  const titleRef = useRef(null);
  const padding = Math.min(sideMargin, SPACING.lg);

  useEffect(() => {
    if (isClosing) sheetRef.current?.forceClose();
  }, [isClosing]);

  useHardwareBack(closeSheet);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={hasUnsavedText ? 'none' : 'close'}
      />
    ),
    [hasUnsavedText],
  );

  return (
    <BottomSheet
      ref={sheetRef}
      // Otherwise the sheet is one accessible element, which hides its content.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIG}
      overrideReduceMotion={isMotionReduced ? ReduceMotion.Always : ReduceMotion.Never}
      enablePanDownToClose={!hasUnsavedText}
      enableContentPanningGesture={!hasDraggableContent}
      keyboardBlurBehavior="restore"
      topInset={insets.top + SPACING.sm}
      onChange={(index) => index === 0 && moveScreenReaderFocus(titleRef)}
      onClose={() => closeSheet()}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={{ marginHorizontal: sideMargin - padding }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          gap="sm"
          onAccessibilityEscape={() => closeSheet()}
          style={{ paddingHorizontal: padding, paddingBottom: insets.bottom + SPACING.lg }}
        >
          <Row>
            <Heading ref={titleRef} variant="section" style={styles.title}>
              {title}
            </Heading>
            <IconButton
              label="Close"
              icon="close"
              onPress={() => closeSheet()}
              style={styles.closeButton}
            />
          </Row>
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.controlTrack,
  },
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  title: { flex: 1 },
  closeButton: { marginRight: -SPACING.xs },
}));
