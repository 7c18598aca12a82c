import {Pressable, StyleSheet, View} from 'react-native';
import AppText from '../components/common/AppText';
import Icon from '../components/common/Icon';
import {useThemedStyles} from '../hooks/common/useThemedStyles';
import {radii, spacing} from '../theme/tokens';
import {getTabSections} from './areas';
import {TABS} from './routes';

const ICONS_BY_TAB = {
  [TABS.CHANNELS]: 'radio-handheld',
  [TABS.CHATS]: 'message-text-outline',
  [TABS.FEED]: 'view-agenda-outline',
  [TABS.NEIGHBORHOOD]: 'home-group',
  [TABS.PROFILE]: 'account-circle-outline',
};

const TabBar = ({state, navigation, insets}) => {
  const styles = useThemedStyles(createStyles);

  const handlePress = ({key, name}) => {
    // A press on the selected tab scrolls its list to the top.
    navigation.emit({type: 'tabPress', target: key});
    navigation.navigate(name);
  };

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map(({key, name}, index) => {
        const isSelected = index === state.index;
        const Badge = getTabSections(name)[0].badge;
        return (
          <Pressable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => handlePress({key, name})}
            style={styles.tab}>
            {({pressed}) => (
              <>
                <View
                  style={[
                    styles.indicator,
                    (isSelected || pressed) && styles.selectedIndicator,
                  ]}>
                  <Icon
                    name={ICONS_BY_TAB[name]}
                    color={isSelected ? 'accent' : 'secondaryText'}
                  />
                </View>
                <AppText
                  variant="caption"
                  color={isSelected ? 'text' : 'secondaryText'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.15}
                  style={[styles.label, !isSelected && styles.idleLabel]}>
                  {name}
                </AppText>
                {Badge && (
                  <View style={styles.badge}>
                    <Badge />
                  </View>
                )}
              </>
            )}
          </Pressable>
        );
      })}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      paddingHorizontal: spacing.xs,
      backgroundColor: colors.surface,
      borderTopWidth: 1,
      borderTopColor: colors.outline,
    },
    tab: {
      flexGrow: 1,
      alignItems: 'center',
      gap: 2,
      paddingVertical: spacing.sm,
    },
    indicator: {
      width: 52,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      overflow: 'hidden',
    },
    selectedIndicator: {backgroundColor: colors.primaryContainer},
    label: {fontSize: 11},
    idleLabel: {fontWeight: '400'},
    badge: {position: 'absolute', top: 2, left: '50%', marginLeft: 7},
  });

export default TabBar;
