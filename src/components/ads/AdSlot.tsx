import { useEffect, useState } from 'react';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { logError } from '../../lib/logError';
import { resolveWithTimeout } from '../../lib/timeout';
import { useServices, useSetting } from '../../state/AppContext';

const LOAD_TIMEOUT_MS = 5_000;
const RELOAD_INTERVAL_MS = 60_000;

function LoadedAd({ isPersonalised }: { isPersonalised: boolean }) {
  const { adBanner } = useServices();
  const isAppActive = useIsAppActive();
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (!isAppActive) return;
    async function loadAd() {
      const loading = resolveWithTimeout(adBanner.load(isPersonalised), LOAD_TIMEOUT_MS, 'timeout');
      setIsLoaded((await loading.catch(logError)) === 'loaded');
    }
    void loadAd();
    const timer = setInterval(loadAd, RELOAD_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [adBanner, isPersonalised, isAppActive]);

  return isLoaded && <adBanner.AdView />;
}

/** The banner for free users. It takes no space until an ad has loaded. */
export function AdSlot() {
  const isPro = useSetting('isPro');
  const isPersonalised = useSetting('trackingStatus') === 'granted';
  if (isPro) return null;
  // The key drops a personalised ad as soon as consent is withdrawn.
  return <LoadedAd key={String(isPersonalised)} isPersonalised={isPersonalised} />;
}
