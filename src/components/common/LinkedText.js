import {useMemo} from 'react';
import {StyleSheet, Text} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {useColors} from '../../hooks/common/useThemedStyles';
import {useToast} from '../../hooks/common/useToast';
import {splitTextLinks} from '../../utils/textLinks';
import AppText from './AppText';

/** An AppText whose web and mail addresses open when pressed. */
const LinkedText = ({
  text,
  linkColor = 'accent',
  onLinkLongPress,
  style,
  ...props
}) => {
  const {sharing} = useServices();
  const {showError} = useToast();
  const color = useColors()[linkColor];
  const segments = useMemo(() => splitTextLinks(text), [text]);
  return (
    <AppText style={[styles.text, style]} {...props}>
      {segments.map((segment, index) =>
        segment.url ? (
          <Text
            key={index}
            role="link"
            onPress={() => sharing.openUrl(segment.url).catch(showError)}
            onLongPress={onLinkLongPress}
            style={[styles.link, {color}]}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
};

const styles = StyleSheet.create({
  text: {textAlign: 'auto'},
  link: {textDecorationLine: 'underline'},
});

export default LinkedText;
