import {CHANNEL_TYPES} from '../../utils/channels';
import Badge from '../common/Badge';

const ChannelTypeBadge = ({type, style}) => (
  <Badge
    text={CHANNEL_TYPES[type].label}
    fill={CHANNEL_TYPES[type].color}
    style={style}
  />
);

export default ChannelTypeBadge;
