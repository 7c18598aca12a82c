import {tokenize} from 'linkifyjs';
import {memo} from 'react';
import {StyleSheet, Text} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';
import {useToast} from '../../hooks/common/useToast';
import AppText from '../common/AppText';

/** User text in which web addresses can be tapped. */
const LinkedText = ({text, ...props}) => {
  const styles = useThemedStyles(createStyles);
  const {sharing} = useServices();
  const {showError} = useToast();

  const renderToken = (token, index) => {
    const url = token.toHref('https');
    return token.isLink && /^https?:/i.test(url) ? (
      <Text
        key={index}
        role="link"
        onPress={() => sharing.openUrl(url).catch(showError)}
        style={styles.link}>
        {token.toString()}
      </Text>
    ) : (
      token.toString()
    );
  };

  return (
    <AppText style={styles.text} {...props}>
      {tokenize(text).map(renderToken)}
    </AppText>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    text: {textAlign: 'auto'},
    link: {color: colors.accent, textDecorationLine: 'underline'},
  });

export default memo(LinkedText);
