import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import GoogleMap, {Circle, Marker, PROVIDER_GOOGLE} from 'react-native-maps';
import {useTheme} from 'react-native-paper';
import {convertRegionToView, convertViewToRegion} from './mapRegion';

const convertPoint = ({lat, lng}) => ({latitude: lat, longitude: lng});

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
  const {lat, lng} = center;
  const shownViewRef = useRef({lat, lng, radiusM});

  // Following the center that a gesture reported would undo the user's zoom. The
  // initial view needs no animation, which throws on Android before layout.
  useEffect(() => {
    const shownView = shownViewRef.current;
    const isShown =
      shownView.lat === lat &&
      shownView.lng === lng &&
      [shownView.radiusM, shownView.gestureRadiusM].includes(radiusM);
    if (isReady) {
      shownViewRef.current = {lat, lng, radiusM};
      if (!isShown) {
        mapRef.current.animateToRegion(
          convertViewToRegion({lat, lng, radiusM}),
        );
      }
    }
  }, [isReady, lat, lng, radiusM]);

  const handleRegionChange = (region, {isGesture}) => {
    if (isGesture && onCenterChange) {
      const {radiusM: gestureRadiusM, ...nextCenter} =
        convertRegionToView(region);
      shownViewRef.current = {...nextCenter, radiusM, gestureRadiusM};
      onCenterChange(nextCenter, gestureRadiusM);
    }
  };

  return (
    <View style={style}>
      <GoogleMap
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        initialRegion={convertViewToRegion({lat, lng, radiusM})}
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
