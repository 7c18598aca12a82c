import {useContext} from 'react';
import {StyleSheet} from 'react-native';
import {TextViewsContext} from '../../context/TextViewsContext';
import {useColors} from '../../hooks/common/useThemedStyles';
import {MAX_FONT_SCALE, typography} from '../../theme/tokens';

/** variant names a typography token, and color a color token. */
const AppText = ({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...props
}) => {
  const {Text} = useContext(TextViewsContext);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        styles[variant],
        isCentered ? styles.centered : styles.leading,
        {color: useColors()[color]},
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  ...typography,
  centered: {textAlign: 'center'},
  leading: {textAlign: 'left'},
});

export default AppText;
