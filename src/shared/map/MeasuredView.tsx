import {useState, type ReactElement} from 'react';
import {StyleSheet, View, type LayoutChangeEvent} from 'react-native';
import type {ViewSize} from './cameraGeometry';

interface MeasuredViewProps {
  children: (size: ViewSize) => ReactElement;
}

/** Fills its parent and renders `children` with its last non-zero size. */
export function MeasuredView({children}: MeasuredViewProps): ReactElement {
  const [size, setSize] = useState<ViewSize | null>(null);

  function handleLayout(event: LayoutChangeEvent): void {
    const {width, height} = event.nativeEvent.layout;
    const hasChanged = width !== size?.width || height !== size.height;
    if (hasChanged && width > 0 && height > 0) {
      setSize({width, height});
    }
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      {size && children(size)}
    </View>
  );
}
