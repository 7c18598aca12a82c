import {createStackNavigator} from '@react-navigation/stack';
import {fireEventAsync, screen} from '@testing-library/react-native';
import Button from '../../../src/components/common/Button';
import DiscardChangesDialog from '../../../src/components/common/DiscardChangesDialog';
import {useAction} from '../../../src/hooks/common/useAction';
import {renderScreen} from '../../support/renderScreen';

const Stack = createStackNavigator();
const saveChanges = jest.fn();

const ListScreen = ({navigation}) => (
  <Button label="Edit" onPress={() => navigation.navigate('Form')} />
);

const FormScreen = ({navigation}) => {
  const [saveForm, isSaving] = useAction(() => saveChanges, {
    onSuccess: () => navigation.goBack(),
  });
  return (
    <>
      <Button label="Save" onPress={saveForm} />
      <Button label="Back" onPress={navigation.goBack} />
      <DiscardChangesDialog hasChanges={!isSaving} />
    </>
  );
};

const FormStack = () => (
  <Stack.Navigator screenOptions={{headerShown: false, animation: 'none'}}>
    <Stack.Screen name="List" component={ListScreen} />
    <Stack.Screen name="Form" component={FormScreen} />
  </Stack.Navigator>
);

const pressButtons = async (...labels) => {
  for (const label of labels) {
    await fireEventAsync.press(await screen.findByText(label));
  }
};

beforeEach(async () => {
  await renderScreen(FormStack);
  await pressButtons('Edit');
});

test('leaves without a question after a save that succeeds at once', async () => {
  saveChanges.mockResolvedValue();

  await pressButtons('Save');

  expect(await screen.findByText('Edit')).toBeOnTheScreen();
  expect(screen.queryByText('Discard changes?')).toBeNull();
});

test('asks before leaving after a failed save', async () => {
  saveChanges.mockRejectedValue({code: 'timeout'});

  await pressButtons('Save', 'Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test.each([
  ['Discard', 'Edit'],
  ['Keep editing', 'Save'],
])('after "%s" shows the screen with "%s"', async (label, expected) => {
  await pressButtons('Back', label);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
