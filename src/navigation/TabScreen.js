import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../components/common/AppText';
import ChipBar from '../components/common/ChipBar';
import Screen from '../components/common/Screen';
import {DockInsetContext} from '../context/DockInsetContext';
import {useSettings} from '../hooks/common/useSettings';
import {DOCK_HEIGHT, HEADER_HEIGHT, spacing} from '../theme/tokens';
import {dockItems, getTabSections} from './areas';

const DOCK_INSET = DOCK_HEIGHT + spacing.lg;

/** The frame of a tab: title, segments, the selected section and the dock. */
const TabScreen = ({route}) => {
  const {isLeftHanded} = useSettings();
  const [sectionIndex, setSectionIndex] = useState(0);
  const sections = getTabSections(route.name);
  const {component: Section, headerActions: HeaderActions} =
    sections[sectionIndex];

  const header = (
    <>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          allowFontScaling={false}
          style={styles.title}>
          {route.name}
        </AppText>
        {HeaderActions && <HeaderActions />}
      </View>
      {sections.length > 1 && (
        <ChipBar
          label={`${route.name} sections`}
          options={sections.map(({label}, value) => ({label, value}))}
          value={sectionIndex}
          onChange={setSectionIndex}
        />
      )}
    </>
  );

  return (
    <Screen header={header} hasBottomInset={false}>
      <View style={styles.section}>
        <DockInsetContext value={DOCK_INSET}>
          <Section />
        </DockInsetContext>
        <View
          testID="dock"
          style={[styles.dock, isLeftHanded && styles.mirroredDock]}>
          {dockItems.map((DockItem, index) => (
            <DockItem key={index} />
          ))}
        </View>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: {flex: 1},
  section: {flex: 1},
  dock: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  mirroredDock: {flexDirection: 'row-reverse'},
});

export default TabScreen;
