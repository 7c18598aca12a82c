import Clipboard from '@react-native-clipboard/clipboard';
import {Linking, Platform} from 'react-native';
import Share from 'react-native-share';

const createSmsUrl = ({phoneNumbers, text}) => {
  const recipients = phoneNumbers.join(',');
  const body = encodeURIComponent(text);
  // With the standard form, iOS addresses only the first recipient.
  return Platform.OS === 'ios'
    ? `sms:/open?addresses=${recipients}&body=${body}`
    : `sms:${recipients}?body=${body}`;
};

export const sharing = {
  copyText: async text => Clipboard.setString(text),
  shareText: text => Share.open({message: text, failOnCancel: false}),
  shareFile: ({uri, contentType}) =>
    Share.open({
      url: uri,
      type: contentType,
      // Android's share sheet lists no viewer by default.
      showAppsToView: true,
      failOnCancel: false,
    }),
  openUrl: url => Linking.openURL(url),
  composeSms: message => Linking.openURL(createSmsUrl(message)),
};
