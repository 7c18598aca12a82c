import {StyleSheet, View} from 'react-native';
import {useInviteSharing} from '../../hooks/channels/useInviteSharing';
import {spacing} from '../../theme/tokens';
import {CHANNEL_TYPES, spellInviteCode} from '../../utils/channels';
import ActionTile from '../common/ActionTile';
import AppText from '../common/AppText';
import Card from '../common/Card';
import ChannelTypeBadge from './ChannelTypeBadge';

const InviteCodeCard = ({channel}) => {
  const {copyCode, copyLink, shareInvite} = useInviteSharing(channel);
  return (
    <>
      <Card style={styles.card}>
        <ChannelTypeBadge type={channel.type} />
        <AppText
          variant="title"
          selectable
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.1}
          aria-label={`Invite code ${spellInviteCode(channel.inviteCode)}`}
          style={styles.code}>
          {channel.inviteCode}
        </AppText>
        <AppText color="secondaryText" isCentered style={styles.note}>
          {CHANNEL_TYPES[channel.type].description}
        </AppText>
      </Card>
      <View style={styles.actions}>
        <ActionTile icon="content-copy" label="Copy code" onPress={copyCode} />
        <ActionTile icon="link-variant" label="Copy link" onPress={copyLink} />
        <ActionTile icon="share-variant" label="Share" onPress={shareInvite} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xl},
  code: {fontSize: 32, lineHeight: 40, letterSpacing: 4},
  note: {maxWidth: 260},
  actions: {flexDirection: 'row', gap: spacing.md},
});

export default InviteCodeCard;
