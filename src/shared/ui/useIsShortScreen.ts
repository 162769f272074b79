import {useWindowDimensions} from 'react-native';

const SHORT_SCREEN_HEIGHT = 720;

/** True where a map screen's sheet must show less, so that the map stays visible. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}
