import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ToastHost } from '../components/shared/ToastHost';
import { SheetHost } from '../components/sheets/SheetHost';
import { useSystemSync } from '../hooks/useSystemSync';
import { useServices, useSetting } from '../state/AppContext';
import { ThemeProvider, useTheme } from '../theme/ThemeContext';
import { RootNavigator } from './RootNavigator';

function ThemedNavigationContainer({ children }: { children: ReactNode }) {
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
}

function SystemSync() {
  useSystemSync();
  return null;
}

/** Screens, then sheets, then toasts. No screen is a native modal, so that order always holds. */
export function AppShell() {
  const { PromptView } = useServices().trackingPrompt;
  return (
    <ThemeProvider preference={useSetting('themePreference')}>
      <ThemedNavigationContainer>
        <SheetHost>
          <RootNavigator />
        </SheetHost>
      </ThemedNavigationContainer>
      <ToastHost />
      {PromptView && <PromptView />}
      <SystemSync />
    </ThemeProvider>
  );
}
