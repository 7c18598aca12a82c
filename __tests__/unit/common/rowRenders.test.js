import {render, screen} from '@testing-library/react-native';
import {createContext, memo, useContext} from 'react';
import {trackRowRenders} from '../../support/rowRenders';

const PrefixContext = createContext('');

const Row = memo(({label}) => `${useContext(PrefixContext)}${label}`);

const List = ({prefix = '', secondLabel = 'B'}) => (
  <PrefixContext value={prefix}>
    <Row id="first" label="A" />
    <Row id="second" label={secondLabel} />
  </PrefixContext>
);

test.each([
  ['props', {secondLabel: 'C'}, ['second']],
  ['context', {prefix: '#'}, ['first', 'second']],
])('lists the rows that a change of %s renders', (_, props, expectedIds) => {
  const {clearRenders, getRenderedIds} = trackRowRenders(Row, ({id}) => id);
  render(<List />);
  clearRenders();

  screen.rerender(<List {...props} />);

  expect(getRenderedIds()).toEqual(expectedIds);
});
