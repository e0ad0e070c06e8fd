import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import { AppText } from '../../../components/shared/AppText';

import { Icon } from '../../../components/shared/Icon';
import { Touchable } from '../../../components/shared/Touchable';
import { ValueText } from '../../../components/shared/ValueText';
import { useOpenSheet } from '../../../components/sheets/SheetHost';
import { useLayout } from '../../../hooks/useLayout';
import { describeResult } from '../../../lib/format/result';
import { useCalculator } from '../../../state/AppContext';
import { SPACING } from '../../../theme/metrics';
import { CAPPED_FONT_SCALE, TEXT_VARIANTS } from '../../../theme/typography';
import { MethodSheet } from '../MethodSheet';
import { useMilestoneEffects } from '../useMilestoneEffects';
import { LiveFigure, useResultText } from './LiveFigure';

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: {
    from: { transform: [{ scale: 1 }] },
    to: { transform: [{ scale: 1.06 }] },
  },
  animationDuration: 375,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

interface HeadlineProps {
  variant: 'display' | 'largeAmount';
}

function HeadlineLabel() {
  return (
    <AppText variant="overline" color="secondaryText" maxFontSizeMultiplier={CAPPED_FONT_SCALE}>
      {useResultText((inputs, projection) => describeResult(inputs, projection).label)}
    </AppText>
  );
}

export const Headline = memo(function Headline({ variant }: HeadlineProps) {
  const { highlightedMilestone, isCelebrating } = useMilestoneEffects();
  return (
    <View accessible testID={`headline-${variant}`}>
      <HeadlineLabel />
      <Animated.View style={[styles.figure, isCelebrating && PULSE_ANIMATION]}>
        <LiveFigure
          getText={(inputs, projection) => describeResult(inputs, projection).headline}
          variant={variant}
          color={highlightedMilestone ? 'milestoneText' : 'amountText'}
        />
      </Animated.View>
    </View>
  );
});

function DetailText() {
  return (
    <ValueText testID="headline-detail" color="secondaryText" style={styles.detailText}>
      {useResultText((inputs, projection) => describeResult(inputs, projection).detail)}
    </ValueText>
  );
}

export function HeadlineDetail() {
  const openSheet = useOpenSheet();
  const { isStacked, fontScale } = useLayout();
  const canWrap = useCalculator((state) => isStacked && state.inputs.mode === 'goal');
  const minHeight = TEXT_VARIANTS.small.lineHeight * fontScale * (canWrap ? 2 : 1);

  return (
    <View style={[styles.detail, { minHeight }]}>
      <DetailText />
      <Touchable
        accessibilityLabel="How this is calculated"
        hitSlop={14}
        onPress={() => openSheet(<MethodSheet />)}
      >
        <Icon name="information-circle-outline" size={18} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { transformOrigin: '0% 50%' },
  detailText: { marginLeft: 0 },
  detail: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
});
