import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import GoogleMap, {Circle, Marker, PROVIDER_GOOGLE} from 'react-native-maps';
import {useTheme} from 'react-native-paper';

const METERS_PER_DEGREE = 111320;
const MARGIN_FACTOR = 1.1;
// A region that is wider than the world wraps around to a narrow one.
const MAX_SPAN_DEGREES = 160;

const convertPoint = ({lat, lng}) => ({latitude: lat, longitude: lng});

const getRegion = (center, radiusM) => {
  const spanDegrees = (2 * radiusM * MARGIN_FACTOR) / METERS_PER_DEGREE;
  const longitudeScale = Math.cos((center.lat * Math.PI) / 180);
  return {
    ...convertPoint(center),
    latitudeDelta: Math.min(spanDegrees, MAX_SPAN_DEGREES),
    longitudeDelta: Math.min(spanDegrees / longitudeScale, MAX_SPAN_DEGREES),
  };
};

const MapView = ({
  center,
  radiusM,
  circleRadiusM,
  pins = [],
  onPinPress,
  onCenterChange,
  style,
}) => {
  const {colors, dark: isDark} = useTheme();
  const [isReady, setIsReady] = useState(false);
  const mapRef = useRef(null);
  const draggedCenterRef = useRef(null);
  const {lat, lng} = center;

  useEffect(() => {
    // Following the center that a drag reported would undo the user's zoom.
    const draggedCenter = draggedCenterRef.current;
    const isDragResult =
      draggedCenter?.lat === lat && draggedCenter.lng === lng;
    draggedCenterRef.current = null;
    if (isReady && !isDragResult) {
      mapRef.current.animateToRegion(getRegion({lat, lng}, radiusM));
    }
  }, [isReady, lat, lng, radiusM]);

  const handleRegionChange = ({latitude, longitude}, {isGesture}) => {
    if (isGesture && onCenterChange) {
      draggedCenterRef.current = {lat: latitude, lng: longitude};
      onCenterChange(draggedCenterRef.current);
    }
  };

  return (
    <View style={style}>
      <GoogleMap
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        initialRegion={getRegion(center, radiusM)}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={handleRegionChange}
        style={StyleSheet.absoluteFill}>
        {circleRadiusM > 0 && (
          <Circle
            center={convertPoint(center)}
            radius={circleRadiusM}
            strokeColor={colors.selection}
            strokeWidth={2}
          />
        )}
        {pins.map(pin => (
          <Marker
            key={pin.id}
            coordinate={convertPoint(pin)}
            title={pin.label}
            pinColor={pin.color ?? colors.danger}
            onPress={() => onPinPress?.(pin.id)}
          />
        ))}
      </GoogleMap>
    </View>
  );
};

export default MapView;
