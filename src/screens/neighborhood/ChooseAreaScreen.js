import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {roundCoordinates} from '../../../functions/shared/geo';
import {clampValue} from '../../../functions/shared/numbers';
import Button from '../../components/common/Button';
import Icon from '../../components/common/Icon';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import {useServices} from '../../context/ServicesContext';
import {useArea} from '../../hooks/neighborhood/useArea';
import {useLocateDevice} from '../../hooks/neighborhood/useCoarseLocation';
import {spacing} from '../../theme/tokens';

const WORLD_CENTER = {lat: 30, lng: 0};
const MIN_RADIUS_M = 300;
const AREA_RADIUS_M = 5000;
const WORLD_RADIUS_M = 5000000;
const ZOOM_FACTOR = 4;
const PIN_SIZE = 48;

const clampRadius = radiusM =>
  clampValue(radiusM, MIN_RADIUS_M, WORLD_RADIUS_M);

const ChooseAreaScreen = ({navigation}) => {
  const {MapView} = useServices().views;
  const area = useArea();
  const [center, setCenter] = useState(area.center);
  const [radiusM, setRadiusM] = useState(
    center ? AREA_RADIUS_M : WORLD_RADIUS_M,
  );

  const handleCenterChange = (nextCenter, visibleRadiusM) => {
    setCenter(nextCenter);
    setRadiusM(clampRadius(visibleRadiusM));
  };

  const saveArea = manualCoordinates => {
    area.updateArea({manualCoordinates});
    navigation.goBack();
  };
  const [locateDevice, isLocating] = useLocateDevice({
    onSuccess: () => saveArea(null),
  });

  const renderZoomButton = (icon, label, factor) => (
    <IconButton
      icon={icon}
      label={label}
      variant="inverse"
      isDisabled={clampRadius(radiusM * factor) === radiusM}
      onPress={() => setRadiusM(clampRadius(radiusM * factor))}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title="Your area"
          subtitle="Drag the map to move the pin"
        />
      }
      footer={
        <>
          <Button
            label="Use this area"
            isDisabled={!center}
            onPress={() => saveArea(roundCoordinates(center))}
          />
          <Button
            label="Use my location"
            icon="crosshairs-gps"
            variant="secondary"
            isLoading={isLocating}
            onPress={locateDevice}
          />
        </>
      }>
      <MapView
        center={center ?? WORLD_CENTER}
        radiusM={radiusM}
        onCenterChange={handleCenterChange}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.pin}>
        <Icon name="map-marker" size={PIN_SIZE} color="accent" />
      </View>
      <View style={styles.zoom}>
        {renderZoomButton('plus', 'Zoom in', 1 / ZOOM_FACTOR)}
        {renderZoomButton('minus', 'Zoom out', ZOOM_FACTOR)}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    marginTop: -PIN_SIZE + spacing.xs,
    marginLeft: -PIN_SIZE / 2,
    pointerEvents: 'none',
  },
  zoom: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    gap: spacing.sm,
  },
});

export default ChooseAreaScreen;
