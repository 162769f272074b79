import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import type {ComponentType, ReactElement} from 'react';
import type {Role} from '@domain/user';
import {useSessionStore} from '@/entities/session/model/sessionStore';
import {useSessionSync} from '@/entities/session/model/useSessionSync';
import {NotificationPresenter} from '@/features/notifications/ui/NotificationPresenter';
import {useDirection} from '@/shared/i18n/useLanguage';
import {navigationRef} from '@/shared/navigation/navigationRef';
import {useColors, useIsDarkTheme} from '@/shared/theme/useColors';
import {LaunchScreen} from '../LaunchScreen';
import {useConnectionMonitor} from '../providers/useConnectionMonitor';
import {useSignedInUserId} from '../providers/useSignedInUserId';
import {AgentNavigator} from './AgentNavigator';
import {CustomerNavigator} from './CustomerNavigator';
import {DriverNavigator} from './DriverNavigator';
import {NewAccountNavigator, SignInNavigator} from './SignInNavigator';

const NAVIGATOR_BY_ROLE: Record<Role, ComponentType<{userId: string}>> = {
  customer: CustomerNavigator,
  driver: DriverNavigator,
  agent: AgentNavigator,
};

function SessionNavigator({userId}: {userId: string}): ReactElement {
  useSessionSync(userId);
  const role = useSessionStore(({user}) => user && user.role);

  if (role === undefined) {
    return <LaunchScreen />;
  }
  if (role === null) {
    return <NewAccountNavigator />;
  }
  const RoleNavigator = NAVIGATOR_BY_ROLE[role];
  return (
    <>
      <RoleNavigator userId={userId} />
      <NotificationPresenter />
    </>
  );
}

export function RootNavigator(): ReactElement {
  useConnectionMonitor();
  const userId = useSignedInUserId();
  const direction = useDirection();
  const {accentText, background, card, outline, textPrimary} = useColors();
  const baseTheme = useIsDarkTheme() ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: accentText,
      background,
      card,
      border: outline,
      text: textPrimary,
    },
  };

  if (userId === undefined) {
    return <LaunchScreen />;
  }
  return (
    <NavigationContainer
      ref={navigationRef}
      direction={direction}
      theme={theme}>
      {userId === null ? (
        <SignInNavigator />
      ) : (
        <SessionNavigator userId={userId} />
      )}
    </NavigationContainer>
  );
}
