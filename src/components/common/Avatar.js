import {Image, StyleSheet, View} from 'react-native';
import {avatarColors, radii} from '../../theme/tokens';
import {getInitials} from '../../utils/names';
import AppText from './AppText';
import Icon from './Icon';

const getAvatarColor = colorKey => {
  const hash = [...colorKey].reduce(
    (sum, character) => (sum * 31 + character.codePointAt(0)) % 9973,
    0,
  );
  return avatarColors[hash % avatarColors.length];
};

/** Shows imageUrl over the initials of name, or over icon if it has none. */
const Avatar = ({
  colorKey,
  name,
  imageUrl,
  icon = 'account',
  size = 44,
  style,
}) => {
  const initials = getInitials(name ?? '');
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        {
          width: size,
          height: size,
          backgroundColor: getAvatarColor(colorKey ?? ''),
        },
        style,
      ]}>
      {initials ? (
        <AppText
          variant="bodyStrong"
          color="onFill"
          allowFontScaling={false}
          style={{fontSize: size * 0.38, lineHeight: size * 0.6}}>
          {initials}
        </AppText>
      ) : (
        <Icon name={icon} size={size * 0.55} color="onFill" />
      )}
      {imageUrl ? (
        <Image source={{uri: imageUrl}} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    overflow: 'hidden',
  },
});

export default Avatar;
