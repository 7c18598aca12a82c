import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useConnectivity} from '../../hooks/common/useConnectivity';
import {useOnlineCount} from '../../hooks/radio/useChannelRadio';
import {useRadioControls} from '../../hooks/radio/useRadioControls';
import {ROUTES} from '../../navigation/routes';
import {formatCount} from '../../utils/format';
import ActionSheet from '../common/ActionSheet';
import IconButton from '../common/IconButton';
import ScreenHeader from '../common/ScreenHeader';

const ChannelHeader = ({channel, onOpenSound}) => {
  const navigation = useNavigation();
  const onlineCount = useOnlineCount(channel.id);
  const {isConnected} = useConnectivity();
  const {isRadioOn, setRadioOn} = useRadioControls();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const createOpener = routeName => () =>
    navigation.navigate(routeName, {channelId: channel.id});

  return (
    <ScreenHeader
      title={channel.name}
      subtitle={channel.org}
      status={
        isConnected && onlineCount > 0
          ? `${onlineCount} online`
          : formatCount(channel.memberCount, 'member')
      }>
      <IconButton
        icon="account-plus-outline"
        label="Invite people"
        onPress={createOpener(ROUTES.CHANNEL_INVITE)}
      />
      <IconButton
        icon="dots-vertical"
        label="More"
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isVisible={isMenuOpen}
        title={channel.name}
        onDismiss={() => setIsMenuOpen(false)}
        actions={[
          {
            icon: 'account-multiple-outline',
            title: 'Members',
            onPress: createOpener(ROUTES.CHANNEL_MEMBERS),
          },
          {icon: 'tune-vertical', title: 'Sound', onPress: onOpenSound},
          {
            icon: 'cog-outline',
            title: 'Channel settings',
            onPress: createOpener(ROUTES.CHANNEL_SETTINGS),
          },
          {
            icon: 'power',
            title: isRadioOn ? 'Turn radio off' : 'Turn radio on',
            onPress: () => setRadioOn(!isRadioOn),
          },
        ]}
      />
    </ScreenHeader>
  );
};

export default ChannelHeader;
