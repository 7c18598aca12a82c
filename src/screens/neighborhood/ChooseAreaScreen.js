import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {roundCoordinates} from '../../../functions/shared/geo';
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
// The visible radius at each zoom step, from a few streets to a hemisphere.
const ZOOM_RADII_M = [1000, 5000, 25000, 150000, 900000, 5000000];
const PIN_SIZE = 48;

const ChooseAreaScreen = ({navigation}) => {
  const {MapView} = useServices().views;
  const area = useArea();
  const [center, setCenter] = useState(area.center);
  const [zoomIndex, setZoomIndex] = useState(
    center ? 1 : ZOOM_RADII_M.length - 1,
  );

  const saveArea = manualCoordinates => {
    area.updateArea({manualCoordinates});
    navigation.goBack();
  };
  const [locateDevice, isLocating] = useLocateDevice({
    onSuccess: () => saveArea(null),
  });

  const renderZoomButton = (icon, label, step) => (
    <IconButton
      icon={icon}
      label={label}
      variant="inverse"
      isDisabled={!ZOOM_RADII_M[zoomIndex + step]}
      onPress={() => setZoomIndex(zoomIndex + step)}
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
        radiusM={ZOOM_RADII_M[zoomIndex]}
        onCenterChange={setCenter}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.pin}>
        <Icon name="map-marker" size={PIN_SIZE} color="danger" />
      </View>
      <View style={styles.zoom}>
        {renderZoomButton('plus', 'Zoom in', -1)}
        {renderZoomButton('minus', 'Zoom out', 1)}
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
