import {renderAsync, screen} from '@testing-library/react-native';
import {memo, useLayoutEffect} from 'react';
import {useEffectEvent} from '../../../src/hooks/common/useEffectEvent';

const ValueReporter = memo(({value, onValue}) => {
  const reportValue = useEffectEvent(() => onValue(value));
  useLayoutEffect(() => {
    reportValue();
  });
  return null;
});

test('reads the latest props of a memo component', async () => {
  const onValue = jest.fn();
  await renderAsync(<ValueReporter value={1} onValue={onValue} />);

  await screen.rerenderAsync(<ValueReporter value={2} onValue={onValue} />);

  expect(onValue).toHaveBeenLastCalledWith(2);
});
