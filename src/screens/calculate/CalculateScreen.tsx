import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import { type ComponentRef, memo, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { Caption } from '../../components/shared/AppText';
import { Screen, ScreenScrollView } from '../../components/shared/Screen';
import { ESTIMATES_NOTE } from '../../lib/format/plan';
import type { TabParamList } from '../../navigation/routes';
import { ActionButtons } from './ActionButtons';
import { CelebrationOverlay } from './CelebrationOverlay';
import { Charts } from './charts/Charts';
import { InputsCard } from './InputsCard';
import { ModePicker } from './ModePicker';
import { OpenPlanBar } from './OpenPlanBar';
import { PlanningCards } from './planning/PlanningCards';
import { CompactSummary } from './summary/CompactSummary';
import { ResultSummary } from './summary/ResultSummary';
import { TrackingRequest } from './TrackingRequest';

/** How far the summary card scrolls out of view before its figure is cut off. */
const HEADLINE_OFFSET = 24;

/** Each card subscribes to what it shows, so none of them needs to follow the screen's renders. */
const LowerCards = memo(function LowerCards() {
  return (
    <>
      <InputsCard />
      <ActionButtons />
      <Charts />
      <PlanningCards />
      <Caption align="center">{ESTIMATES_NOTE}</Caption>
    </>
  );
});

export function CalculateScreen({ route }: BottomTabScreenProps<TabParamList, 'Calculate'>) {
  const scrollViewRef = useRef<ComponentRef<typeof ScreenScrollView>>(null);
  const summaryTop = useRef(0);
  const [isSummaryScrolledOut, setIsSummaryScrolledOut] = useState(false);
  const openedAt = route.params?.openedAt;

  useScrollToTop(scrollViewRef);
  useEffect(() => {
    if (openedAt) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [openedAt]);

  return (
    <Screen>
      <ScreenScrollView
        ref={scrollViewRef}
        onScroll={({ nativeEvent }) =>
          setIsSummaryScrolledOut(
            nativeEvent.contentOffset.y > summaryTop.current + HEADLINE_OFFSET,
          )
        }
      >
        <OpenPlanBar />
        <ModePicker />
        <View
          onLayout={({ nativeEvent }) => {
            summaryTop.current = nativeEvent.layout.y;
          }}
        >
          <ResultSummary />
        </View>
        <LowerCards />
      </ScreenScrollView>
      {isSummaryScrolledOut && <CompactSummary />}
      <CelebrationOverlay />
      <TrackingRequest />
    </Screen>
  );
}
