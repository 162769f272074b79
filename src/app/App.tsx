// Metro loads a named import on first use. The bare import initializes i18next before any hook needs it.
import '@/shared/i18n/i18n';
import type {ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {useDirection} from '@/shared/i18n/useLanguage';
import {
  ServicesContext,
  type Services,
} from '@/shared/services/ServicesContext';
import {useColors} from '@/shared/theme/useColors';
import {Column} from '@/shared/ui/Layout';
import {CrashScreen} from './CrashScreen';
import {RootNavigator} from './navigation/RootNavigator';

export function App({services}: {services: Services}): ReactElement {
  const direction = useDirection();
  const colors = useColors();

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <Column
            isFlexible
            style={{direction, backgroundColor: colors.background}}>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <RootNavigator />
            </ErrorBoundary>
          </Column>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
