import {Image, StyleSheet} from 'react-native';

/** Fills the area around a story's media with the dimmed image at uri. */
const StoryBackdrop = ({uri, blurRadius}) => (
  <Image
    source={{uri}}
    blurRadius={blurRadius}
    resizeMode="stretch"
    style={[StyleSheet.absoluteFill, styles.backdrop]}
  />
);

const styles = StyleSheet.create({backdrop: {opacity: 0.4}});

export default StoryBackdrop;
