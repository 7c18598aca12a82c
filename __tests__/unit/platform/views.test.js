import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {PaperProvider} from 'react-native-paper';
import {ReducedMotionProvider} from '../../../src/context/ReducedMotionContext';
import AndroidDateTimePicker from '../../../src/platform/views/AndroidDateTimePicker';
import IosDateTimePicker from '../../../src/platform/views/IosDateTimePicker';
import {convertViewToRegion} from '../../../src/platform/views/mapRegion';
import MapView from '../../../src/platform/views/MapView';
import VideoPlayer from '../../../src/platform/views/VideoPlayer';
import VideoTrackView from '../../../src/platform/views/VideoTrackView';
import {darkTheme} from '../../../src/theme/themes';

jest.mock('react-native-video', () => 'Video');
jest.mock('react-native-webrtc', () => ({
  RTCView: 'RTCView',
  RTCPeerConnection: class {},
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'GoogleMap',
  Marker: 'Marker',
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));
jest.useFakeTimers();

const animateToRegion = jest.fn();

const Providers = ({children}) => (
  <ReducedMotionProvider>
    <PaperProvider theme={darkTheme}>{children}</PaperProvider>
  </ReducedMotionProvider>
);

const renderView = element =>
  render(element, {
    wrapper: Providers,
    createNodeMock: () => ({animateToRegion}),
  });

const getNativeView = type => screen.UNSAFE_getByType(type);

describe('MapView', () => {
  const renderMap = props => {
    renderView(
      <MapView center={{lat: 60, lng: 10}} radiusM={1000} {...props} />,
    );
    animateToRegion.mockClear();
    fireEvent(getNativeView('GoogleMap'), 'mapReady');
  };

  const moveMap = isGesture =>
    fireEvent(
      getNativeView('GoogleMap'),
      'regionChangeComplete',
      convertViewToRegion({lat: 61, lng: 11, radiusM: 400}),
      {isGesture},
    );

  test('does not animate to its initial region', () => {
    renderMap();

    expect(animateToRegion).not.toHaveBeenCalled();
  });

  test('follows a new center', () => {
    renderMap();

    screen.rerender(<MapView center={{lat: 61, lng: 11}} radiusM={1000} />);

    expect(animateToRegion).toHaveBeenCalledWith(
      convertViewToRegion({lat: 61, lng: 11, radiusM: 1000}),
    );
  });

  test('reports a drag, but not its own animation', () => {
    const onCenterChange = jest.fn();
    renderMap({onCenterChange});

    moveMap(false);
    moveMap(true);

    expect(onCenterChange.mock.calls).toEqual([
      [{lat: expect.closeTo(61), lng: 11}, expect.closeTo(400)],
    ]);
  });

  const renderAfterGesture = getRadiusM => {
    const onCenterChange = jest.fn();
    renderMap({onCenterChange});
    moveMap(true);
    const [center, radiusM] = onCenterChange.mock.lastCall;
    screen.rerender(<MapView center={center} radiusM={getRadiusM(radiusM)} />);
    return center;
  };

  test.each([
    ['the previous radius', () => 1000],
    ['the reported radius', radiusM => radiusM],
  ])(
    'stays still when the reported center returns with %s',
    (_, getRadiusM) => {
      renderAfterGesture(getRadiusM);

      expect(animateToRegion).not.toHaveBeenCalled();
    },
  );

  test('zooms back to the radius from before a gesture', () => {
    const center = renderAfterGesture(radiusM => radiusM);

    screen.rerender(<MapView center={center} radiusM={1000} />);

    expect(animateToRegion).toHaveBeenCalledTimes(1);
  });

  test('reports the id of a pressed pin', () => {
    const onPinPress = jest.fn();
    renderMap({pins: [{id: 'post-1', lat: 60, lng: 10}], onPinPress});

    fireEvent.press(getNativeView('Marker'));

    expect(onPinPress).toHaveBeenCalledWith('post-1');
  });
});

describe('VideoPlayer', () => {
  test('reports times in milliseconds', () => {
    const onTime = jest.fn();
    render(
      <VideoPlayer uri="file:///a.mp4" onLoad={onTime} onProgress={onTime} />,
    );

    fireEvent(getNativeView('Video'), 'load', {duration: 2.5});
    fireEvent(getNativeView('Video'), 'progress', {currentTime: 1});

    expect(onTime.mock.calls).toEqual([[2500], [1000]]);
  });

  test('does not manage the audio session or the audio focus', () => {
    render(<VideoPlayer uri="file:///a.mp4" />);

    expect(getNativeView('Video').props).toMatchObject({
      disableAudioSessionManagement: true,
      disableFocus: true,
    });
  });
});

test.each([
  [false, 0],
  [true, 1],
])('VideoTrackView maps isOverlay %s to zOrder %i', (isOverlay, zOrder) => {
  render(<VideoTrackView track={{}} isOverlay={isOverlay} />);

  expect(getNativeView('RTCView').props.zOrder).toBe(zOrder);
});

describe('AndroidDateTimePicker', () => {
  const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test('asks for the date, then for the time on that date', () => {
    const onConfirm = jest.fn();
    render(<AndroidDateTimePicker valueMs={1000} onConfirm={onConfirm} />);

    getDialog().onValueChange({}, new Date(2000));
    expect(getDialog()).toMatchObject({mode: 'time', value: new Date(2000)});

    getDialog().onValueChange({}, new Date(3000));
    expect(onConfirm.mock.calls).toEqual([[3000]]);
  });

  test('closes its dialog when it unmounts', () => {
    render(<AndroidDateTimePicker valueMs={1000} />).unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenLastCalledWith('date');
  });
});

test('IosDateTimePicker confirms the selected time', () => {
  const onConfirm = jest.fn();
  renderView(<IosDateTimePicker valueMs={1000} onConfirm={onConfirm} />);

  fireEvent(getNativeView('DateTimePicker'), 'valueChange', {}, new Date(2000));
  fireEvent.press(screen.getByRole('button', {name: 'Set time'}));

  expect(onConfirm).toHaveBeenCalledWith(2000);
});
