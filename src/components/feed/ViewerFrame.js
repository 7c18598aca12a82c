import {useIsFocused} from '@react-navigation/native';
import {StatusBar, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useThemedStyles} from '../../hooks/common/useThemedStyles';

/** A screen that is black in both themes. */
const ViewerFrame = ({children}) => (
  <SafeAreaView style={useThemedStyles(createStyles).frame}>
    {useIsFocused() && <StatusBar barStyle="light-content" />}
    {children}
  </SafeAreaView>
);

const createStyles = colors =>
  StyleSheet.create({
    frame: {flex: 1, backgroundColor: colors.mediaBackground},
  });

export default ViewerFrame;
