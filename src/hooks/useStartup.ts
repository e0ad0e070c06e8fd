import { useEffect, useState } from 'react';
import { logError } from '../lib/logError';
import type { Services } from '../services/services';
import { loadStores, type Stores } from '../state/stores';

type Startup =
  | { status: 'loading' }
  | { status: 'ready'; services: Services; stores: Stores }
  | { status: 'failed'; error: unknown; attemptCount: number };

async function attemptStartup(services: Services, attemptCount: number): Promise<Startup> {
  try {
    return { status: 'ready', services, stores: await loadStores(services) };
  } catch (error) {
    logError(error);
    return { status: 'failed', error, attemptCount };
  }
}

export function useStartup(services: Services) {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    let isCurrentAttempt = true;
    void attemptStartup(services, attemptCount).then((result) => {
      if (isCurrentAttempt) setStartup(result);
    });
    return () => {
      isCurrentAttempt = false;
    };
  }, [services, attemptCount]);

  function retryStartup() {
    setAttemptCount((count) => count + 1);
  }

  async function eraseAndRestart() {
    await services.repository.deleteDatabase().catch(logError);
    retryStartup();
  }

  return { startup, retryStartup, eraseAndRestart };
}
