import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StatusBar} from 'react-native';

/** Sets the status bar's icon colour while its screen is focused. */
export function ScreenStatusBar({
  hasDarkBackground,
}: {
  hasDarkBackground: boolean;
}): ReactElement | null {
  return useIsFocused() ? (
    <StatusBar
      barStyle={hasDarkBackground ? 'light-content' : 'dark-content'}
    />
  ) : null;
}
