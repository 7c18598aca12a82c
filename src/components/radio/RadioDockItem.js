import {useTunedChannel} from '../../hooks/radio/useActiveChannel';
import RadioBar from './RadioBar';

const RadioDockItem = () => {
  const channel = useTunedChannel();
  return channel ? <RadioBar channel={channel} /> : null;
};

export default RadioDockItem;
