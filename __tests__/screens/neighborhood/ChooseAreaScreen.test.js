import {act, fireEventAsync, screen} from '@testing-library/react-native';
import ChooseAreaScreen from '../../../src/screens/neighborhood/ChooseAreaScreen';
import {selectCoordinates} from '../../../src/store/neighborhood/areaSlice';
import {renderScreen} from '../../support/renderScreen';

const MapView = jest.fn(() => null);

const getMapProps = () => MapView.mock.lastCall[0];

const renderDraggedMap = async () => {
  const session = await renderScreen(ChooseAreaScreen, {
    deviceState: {deniedPermissions: ['location']},
    services: {views: {MapView}},
  });
  await act(async () =>
    getMapProps().onCenterChange({lat: 48.20849, lng: 16.37208}, 20000),
  );
  return session;
};

test('saves the rounded center of the map', async () => {
  const {store} = await renderDraggedMap();

  await fireEventAsync.press(screen.getByText('Use this area'));

  expect(selectCoordinates(store.getState())).toEqual({
    lat: 48.208,
    lng: 16.372,
  });
});

test.each([
  ['Zoom in', 5000],
  ['Zoom out', 80000],
])('"%s" continues from a pinch, to %i m', async (label, expectedRadiusM) => {
  await renderDraggedMap();

  await fireEventAsync.press(screen.getByLabelText(label));

  expect(getMapProps().radiusM).toBe(expectedRadiusM);
});
