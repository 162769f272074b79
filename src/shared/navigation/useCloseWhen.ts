import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useAppNavigation} from './useAppNavigation';

/** Leaves the current route once `shouldClose` is true and the route is on top. */
export function useCloseWhen(shouldClose: boolean): void {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (shouldClose && isFocused) {
      navigation.goBack();
    }
  }, [shouldClose, isFocused, navigation]);
}
