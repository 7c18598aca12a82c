import {fireEventAsync, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import ErrorBoundary from '../../../src/components/common/ErrorBoundary';
import {renderScreen} from '../../support/renderScreen';

test('renders its children again after the user reopens the app', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  const Content = () => {
    if (isBroken) {
      throw new Error('Render failure');
    }
    return <Text>Recovered</Text>;
  };
  await renderScreen(() => (
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>
  ));
  isBroken = false;

  await fireEventAsync.press(
    screen.getByRole('button', {name: 'Reopen Earshot'}),
  );

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
