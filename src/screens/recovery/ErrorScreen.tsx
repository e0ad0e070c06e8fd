import type { ReactNode } from 'react';
import { EmptyState } from '../../components/shared/EmptyState';
import { Screen } from '../../components/shared/Screen';
import { ScreenScrollView } from '../../components/shared/ScreenScrollView';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { ThemeProvider } from '../../theme/ThemeContext';

interface ErrorScreenProps {
  title: string;
  message: string;
  /** The actions. */
  children: ReactNode;
}

/** Replaces the whole app, so it depends on neither the stores nor the navigator. */
export function ErrorScreen({ title, message, children }: ErrorScreenProps) {
  useAnnouncement(title);
  return (
    <ThemeProvider preference="system">
      <Screen>
        <ScreenScrollView>
          <EmptyState mood="thinking" title={title} message={message}>
            {children}
          </EmptyState>
        </ScreenScrollView>
      </Screen>
    </ThemeProvider>
  );
}
