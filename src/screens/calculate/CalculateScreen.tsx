import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import { type ComponentRef, useEffect, useRef } from 'react';
import { Caption } from '../../components/shared/AppText';
import { Column } from '../../components/shared/Flex';
import { Screen } from '../../components/shared/Screen';
import { ScreenScrollView } from '../../components/shared/ScreenScrollView';
import { ESTIMATES_NOTE } from '../../lib/format/plan';
import type { TabParamList } from '../../navigation/routes';
import { ActionButtons } from './ActionButtons';
import { CelebrationOverlay } from './CelebrationOverlay';
import { DonutCard } from './charts/DonutCard';
import { GrowthCard } from './charts/GrowthCard';
import { LiveChart } from './charts/LiveChart';
import { InputsCard } from './InputsCard';
import { ModePicker } from './ModePicker';
import { OpenPlanBar } from './OpenPlanBar';
import { PlanningCards } from './planning/PlanningCards';
import { CompactSummary } from './summary/CompactSummary';
import { ResultSummary } from './summary/ResultSummary';
import { TrackingRequest } from './TrackingRequest';
import { useScrollPosition } from './useScrollPosition';

/** Tighter than other screens, so that the action buttons fit above the banner. */
const CONTENT_STYLE = { gap: 10, paddingTop: 4 };

/** Each card is memoized and subscribes to what it shows, so a drag does not render this. */
export function CalculateScreen({ route }: BottomTabScreenProps<TabParamList, 'Calculate'>) {
  const scrollViewRef = useRef<ComponentRef<typeof ScreenScrollView>>(null);
  const position = useScrollPosition();
  const openedAt = route.params?.openedAt;

  useScrollToTop(scrollViewRef);
  useEffect(() => {
    if (openedAt) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [openedAt]);

  return (
    <Screen>
      <ScreenScrollView
        ref={scrollViewRef}
        contentContainerStyle={CONTENT_STYLE}
        onScroll={position.onScroll}
        onLayout={position.onViewportLayout}
      >
        <OpenPlanBar />
        <ModePicker />
        <Column onLayout={position.onSummaryLayout}>
          <ResultSummary />
        </Column>
        <InputsCard />
        <ActionButtons />
        <LiveChart Chart={DonutCard} getViewportBottom={position.getViewportBottom} />
        <LiveChart Chart={GrowthCard} getViewportBottom={position.getViewportBottom} />
        <PlanningCards />
        <Caption align="center">{ESTIMATES_NOTE}</Caption>
      </ScreenScrollView>
      {position.isSummaryScrolledOut && <CompactSummary />}
      <CelebrationOverlay />
      <TrackingRequest />
    </Screen>
  );
}
