import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme/tokens';
import AppText from './AppText';
import IconButton from './IconButton';

/** The header of a stack screen. children are its action buttons. */
const ScreenHeader = ({title, subtitle, leading, children}) => {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="arrow-left" label="Back" onPress={navigation.goBack} />
      {leading}
      <View style={[styles.text, leading && styles.indentedText]}>
        <AppText role="heading" variant="heading" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="metadata" color="secondaryText" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  text: {flex: 1, paddingRight: spacing.sm},
  indentedText: {paddingLeft: spacing.md},
});

export default ScreenHeader;
