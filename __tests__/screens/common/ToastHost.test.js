import {fireEvent, screen} from '@testing-library/react-native';
import Button from '../../../src/components/common/Button';
import Screen from '../../../src/components/common/Screen';
import {useToast} from '../../../src/hooks/common/useToast';
import {HEADER_HEIGHT} from '../../../src/theme/tokens';
import {renderScreen} from '../../support/renderScreen';

const SaveScreen = () => {
  const {showToast} = useToast();
  const handleSave = () => showToast({message: 'Saved'});
  return <Screen header={<Button label="Save" onPress={handleSave} />} />;
};

test.each([
  ['a header with segments', 104, 104],
  ['the floating Back button of a screen without a header', 0, HEADER_HEIGHT],
])('shows a toast below %s', async (_, height, translateY) => {
  await renderScreen(SaveScreen);
  const button = screen.getByRole('button', {name: 'Save'});
  fireEvent(button, 'layout', {nativeEvent: {layout: {height}}});

  fireEvent.press(button);

  expect(screen.getByTestId('toast-layer')).toHaveStyle({
    transform: [{translateY}],
  });
});
