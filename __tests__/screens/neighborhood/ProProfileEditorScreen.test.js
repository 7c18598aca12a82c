import {fireEventAsync, screen} from '@testing-library/react-native';
import ProProfileEditorScreen from '../../../src/screens/neighborhood/ProProfileEditorScreen';
import {renderScreen} from '../../support/renderScreen';
import {emitError, emitValue} from '../../support/testSession';

const renderEditor = (subscribeToProProfile, deviceState) =>
  renderScreen(ProProfileEditorScreen, {
    deviceState,
    repositories: {proProfiles: {subscribeToProProfile}},
  });

test('offers no empty form that could overwrite a profile that failed to load', async () => {
  await renderEditor(emitError('unavailable'));

  expect(await screen.findByText('Try again')).toBeOnTheScreen();
  expect(screen.queryByText('Save')).toBeNull();
});

test('leaves location sharing off when the permission is denied', async () => {
  await renderEditor(emitValue(null), {deniedPermissions: ['location']});
  const locationSwitch = await screen.findByRole('switch', {
    name: /Share my location/,
  });

  await fireEventAsync.press(locationSwitch);

  expect(await screen.findAllByText(/Settings/)).not.toHaveLength(0);
  expect(locationSwitch).not.toBeChecked();
});
