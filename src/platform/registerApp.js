import {registerRootComponent} from 'expo';
import {Platform} from 'react-native';
import App from '../App';
import IdleVideoView from './views/IdleVideoView';

export const registerApp = services => {
  const Root = () => (
    <>
      {Platform.OS === 'ios' && <IdleVideoView />}
      <App services={services} />
    </>
  );
  registerRootComponent(Root);
};
