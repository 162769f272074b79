import {Pressable, View} from 'react-native';

/** Renders the markers, exposes the camera as a prop, and reports a press as a pan. */
export function FakeMapView({markers, camera, onUserPan, onCenterChange}) {
  return (
    <View testID="map" {...{camera, onCenterChange}}>
      <Pressable testID="map-pan" onPress={onUserPan} />
      {markers.map(marker => (
        <View key={marker.id}>{marker.element}</View>
      ))}
    </View>
  );
}
