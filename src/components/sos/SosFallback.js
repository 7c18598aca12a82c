import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSettings} from '../../hooks/common/useSettings';
import {spacing} from '../../theme/tokens';
import SosButton from './SosButton';

/** Renders the SOS button below children, on the side that it has on a tab. */
const SosFallback = ({children}) => {
  const {isLeftHanded} = useSettings();
  const {bottom: marginBottom} = useSafeAreaInsets();
  return (
    <>
      {children}
      <View
        style={[styles.dock, isLeftHanded && styles.leftDock, {marginBottom}]}>
        <SosButton />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  dock: {
    alignItems: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  leftDock: {alignItems: 'flex-start'},
});

export default SosFallback;
