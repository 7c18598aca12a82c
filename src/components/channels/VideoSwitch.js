import SwitchListItem from '../common/SwitchListItem';

const VideoSwitch = ({value, onChange}) => (
  <SwitchListItem
    icon="video-outline"
    title="Video"
    subtitle="Members can show their camera while they talk."
    aria-label="Video"
    value={value}
    onChange={onChange}
  />
);

export default VideoSwitch;
