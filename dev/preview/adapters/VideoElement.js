import {View} from 'react-native';

const FILL_STYLE = {position: 'absolute', width: '100%', height: '100%'};

const VideoElement = ({fit, isMirrored, style, ...props}) => {
  const transform = isMirrored ? 'scaleX(-1)' : undefined;
  return (
    <View style={style}>
      <video
        playsInline
        style={{...FILL_STYLE, objectFit: fit, transform}}
        {...props}
      />
    </View>
  );
};

export default VideoElement;
