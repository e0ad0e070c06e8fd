import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const ReducedMotionContext = createContext(false);

export function ReducedMotionProvider({ children }: { children: ReactNode }) {
  // Reanimated's hook gives the setting at launch and never updates.
  const [isMotionReduced, setIsMotionReduced] = useState(useReducedMotion());

  useEffect(() => {
    const listener = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
    return () => listener.remove();
  }, []);

  return <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>;
}

export function useIsMotionReduced(): boolean {
  return useContext(ReducedMotionContext);
}
