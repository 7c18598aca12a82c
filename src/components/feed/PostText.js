import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Button from '../common/Button';
import LinkedText from '../common/LinkedText';

const COLLAPSED_LINE_COUNT = 6;
const MAX_UNCOLLAPSED_LENGTH = 420;

const PostText = ({text, isCollapsible}) => {
  const [isExpanded, setIsExpanded] = useState(!isCollapsible);
  const isCollapsed =
    !isExpanded &&
    (text.length > MAX_UNCOLLAPSED_LENGTH ||
      text.split('\n').length > COLLAPSED_LINE_COUNT);

  return (
    <View>
      <LinkedText
        text={text}
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
      />
      {isCollapsed && (
        <Button
          label="Show more"
          variant="text"
          isCompact
          onPress={() => setIsExpanded(true)}
          style={styles.button}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  button: {alignSelf: 'flex-start', paddingHorizontal: 0},
});

export default PostText;
