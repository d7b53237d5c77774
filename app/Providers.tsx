import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import OverlayHost from './components/OverlayHost';
import ConnectionProvider from './navigation/ConnectionProvider';
import { queryClient } from './queries/client';

export default function Providers({ children }: { children: ReactNode }) {
  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <ConnectionProvider>
          {children}
          <OverlayHost />
        </ConnectionProvider>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
