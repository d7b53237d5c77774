import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import OverlayHost from './components/OverlayHost';
import LanguageProvider from './i18n/LanguageProvider';
import ConnectionProvider from './navigation/ConnectionProvider';
import { queryClient } from './queries/client';

export default function Providers({ children }: { children: ReactNode }) {
  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <LanguageProvider>
          <ConnectionProvider>
            {children}
            <OverlayHost />
          </ConnectionProvider>
        </LanguageProvider>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
