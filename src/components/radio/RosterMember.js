import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useUser, useUserId} from '../../hooks/auth/useUser';
import {useColors} from '../../hooks/common/useThemedStyles';
import {MAX_SINGLE_LINE_FONT_SCALE, radii} from '../../theme/tokens';
import {getFirstName} from '../../utils/names';
import AppText from '../common/AppText';
import UserAvatar from '../common/UserAvatar';

const HALO_WIDTH = 4;
const RING_WIDTH = 3;

const RosterMember = ({userId, avatarSize, isOnline, isSpeaking}) => {
  const colors = useColors();
  const {displayName} = useUser(userId);
  const isOwn = useUserId() === userId;
  const name = isOwn ? 'You' : getFirstName(displayName);
  const tone = isOwn ? 'transmitting' : 'receiving';
  const presence = isOnline ? 'online' : 'offline';

  const getBorder = color => ({
    borderColor: colors[isSpeaking ? color : 'transparent'],
  });

  return (
    <View
      accessible
      role="img"
      aria-label={`${name}, ${isSpeaking ? 'talking' : presence}`}
      style={{width: avatarSize + 2 * HALO_WIDTH + 4 * RING_WIDTH}}>
      <View style={[styles.halo, getBorder(`${tone}Container`)]}>
        <View
          style={[styles.ring, getBorder(tone), !isOnline && styles.offline]}>
          <UserAvatar userId={userId} size={avatarSize} />
        </View>
      </View>
      <AppText
        variant="metadata"
        color={isSpeaking ? 'text' : 'secondaryText'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_SINGLE_LINE_FONT_SCALE}
        isCentered
        style={isSpeaking && styles.speakerName}>
        {name}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  halo: {borderRadius: radii.full, borderWidth: HALO_WIDTH},
  ring: {
    borderRadius: radii.full,
    borderWidth: RING_WIDTH,
    padding: RING_WIDTH,
  },
  offline: {opacity: 0.35},
  speakerName: {fontWeight: '700'},
});

export default memo(RosterMember);
