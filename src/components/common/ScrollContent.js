import {useContext} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {DockInsetContext} from '../../context/DockInsetContext';
import {spacing} from '../../theme/tokens';

/** The padded, scrolling body of a form or a settings screen. */
const ScrollContent = ({contentContainerStyle, ...props}) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[
      styles.content,
      {paddingBottom: spacing.lg + useContext(DockInsetContext)},
      contentContainerStyle,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
});

export default ScrollContent;
