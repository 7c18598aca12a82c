import {StyleSheet} from 'react-native';
import {radii} from '../../theme/tokens';
import Avatar from '../common/Avatar';

/** A rounded square, which distinguishes a community from a person. */
const CommunityAvatar = ({community: {id, name}, size}) => (
  <Avatar colorKey={id} name={name} size={size} style={styles.square} />
);

const styles = StyleSheet.create({square: {borderRadius: radii.card}});

export default CommunityAvatar;
