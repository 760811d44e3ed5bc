/** The platform's own map, with one draggable pin. */
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import type { MapViewProps } from '../services';

/** There is no event for tiles that fail, and only Android says when they have loaded. */
const LOAD_TIMEOUT_MILLISECONDS = 15_000;
const OPENING_SPAN_DEG = 4;

export function PhoneMap({ pin, onMove, onFail }: MapViewProps): ReactElement {
  const map = useRef<MapView>(null);
  const [isReady, setReady] = useState(false);
  const [isAwaited, setAwaited] = useState(Platform.OS === 'android');
  const { latitude, longitude } = pin;

  useEffect(() => {
    if (!isAwaited) return;
    const timer = setTimeout(onFail, LOAD_TIMEOUT_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [isAwaited, onFail]);

  useEffect(() => {
    if (isReady) map.current?.animateCamera({ center: { latitude, longitude } });
  }, [isReady, latitude, longitude]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={{
        latitude,
        longitude,
        latitudeDelta: OPENING_SPAN_DEG,
        longitudeDelta: OPENING_SPAN_DEG,
      }}
      toolbarEnabled={false}
      userInterfaceStyle="dark"
      onMapReady={() => setReady(true)}
      onMapLoaded={() => setAwaited(false)}
      onPress={({ nativeEvent }) => onMove(nativeEvent.coordinate)}
    >
      <Marker
        draggable
        coordinate={{ latitude, longitude }}
        onDragEnd={({ nativeEvent }) => onMove(nativeEvent.coordinate)}
      />
    </MapView>
  );
}
