import type {ReactElement} from 'react';
import {NewAccountScreen} from '@/features/new-account/ui/NewAccountScreen';
import {CodeScreen} from '@/features/sign-in/ui/CodeScreen';
import {SignInScreen} from '@/features/sign-in/ui/SignInScreen';
import {Stack, STACK_OPTIONS} from './navigators';

export function SignInNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </Stack.Navigator>
  );
}

export function NewAccountNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="NewAccount" component={NewAccountScreen} />
    </Stack.Navigator>
  );
}
