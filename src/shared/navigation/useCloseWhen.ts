import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useAppNavigation} from './useAppNavigation';

/** Leaves the current route once `shouldClose` is true and the route is on top. */
export function useCloseWhen(shouldClose: boolean): void {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    // Another effect of the same commit may already have removed the route.
    if (shouldClose && isFocused && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [shouldClose, isFocused, navigation]);
}
