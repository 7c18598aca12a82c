import {
  CommonActions,
  StackActions,
  StackRouter,
} from '@react-navigation/native';
import {extendStackRouter} from '../../../src/navigation/stackRouter';

const ROUTE_NAMES = ['Tabs', 'List', 'Form', 'Call'];
const OPTIONS = {routeParamList: {}, routeGetIdList: {}};
const STATE = {
  key: 'stack',
  index: ROUTE_NAMES.length - 1,
  routeNames: [...ROUTE_NAMES, 'Result'],
  routes: ROUTE_NAMES.map(name => ({key: name, name})),
  preloadedRoutes: [],
};

test.each([
  [CommonActions.goBack(), 'Form', ['Tabs', 'List', 'Call']],
  [StackActions.popToTop(), 'Form', ['Tabs', 'Call']],
  [StackActions.replace('Result'), 'Form', ['Tabs', 'List', 'Result', 'Call']],
  [CommonActions.goBack(), 'Call', ['Tabs', 'List', 'Form']],
  [CommonActions.goBack(), undefined, ['Tabs', 'List', 'Form']],
  [CommonActions.goBack(), 'Closed', ROUTE_NAMES],
  [StackActions.replace('Result'), 'Closed', ROUTE_NAMES],
])('%j from the screen %s leaves %j', (action, source, expected) => {
  const {getStateForAction} = extendStackRouter(StackRouter({}));

  const state = getStateForAction(STATE, {...action, source}, OPTIONS);

  expect(state.routes.map(({name}) => name)).toEqual(expected);
  expect(state.index).toBe(expected.length - 1);
});
