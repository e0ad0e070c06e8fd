import { createStore, useStore } from 'zustand';
import { HouseAd } from '../../components/ads/HouseAd';
import type { AdBanner } from '../adBanner';

/** Serves the bundled ads for Pro. To add an ad network, replace `load` and `AdView` here. */
export function createHouseAdBanner(): AdBanner {
  const adStore = createStore(() => ({ isPersonalised: false, rotationIndex: -1 }));

  return {
    async load(personalised) {
      adStore.setState(({ rotationIndex }) => ({
        isPersonalised: personalised,
        rotationIndex: rotationIndex + 1,
      }));
      return 'loaded';
    },

    AdView() {
      return <HouseAd {...useStore(adStore)} />;
    },
  };
}
