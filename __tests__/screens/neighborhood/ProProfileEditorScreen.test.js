import {fireEventAsync, screen} from '@testing-library/react-native';
import ProProfileEditorScreen from '../../../src/screens/neighborhood/ProProfileEditorScreen';
import {pressButton} from '../../support/interactions';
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

test('replaces the category error with the chosen category', async () => {
  await renderEditor(emitValue(null));
  await pressButton('Save');
  await screen.findByText('Choose a category.');
  await pressButton('Category: Choose a category');

  await fireEventAsync.press(screen.getByRole('radio', {name: 'Food'}));

  expect(
    screen.getByRole('button', {name: 'Category: Food'}),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Choose a category.')).toBeNull();
});
