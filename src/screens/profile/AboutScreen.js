import {StyleSheet, View} from 'react-native';
import BrandMark from '../../components/auth/BrandMark';
import AppText from '../../components/common/AppText';
import Footnote from '../../components/common/Footnote';
import Icon from '../../components/common/Icon';
import ListItem from '../../components/common/ListItem';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScrollContent from '../../components/common/ScrollContent';
import Section from '../../components/common/Section';
import NavigationItem from '../../components/profile/NavigationItem';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../hooks/common/useToast';
import {ROUTES} from '../../navigation/routes';
import {spacing} from '../../theme/tokens';

const AboutScreen = () => {
  const {config, sharing} = useServices();
  const {showError} = useToast();

  const renderLink = (icon, title, url) => (
    <ListItem
      role="link"
      icon={icon}
      title={title}
      trailing={<Icon name="open-in-new" color="secondaryText" />}
      onPress={() => sharing.openUrl(url).catch(showError)}
    />
  );

  return (
    <Screen header={<ScreenHeader title="About" />}>
      <ScrollContent>
        <View style={styles.brand}>
          <BrandMark size={144} />
          <AppText variant="title" style={styles.title}>
            Earshot
          </AppText>
          <AppText color="secondaryText">Version {config.appVersion}</AppText>
        </View>
        <Section>
          {renderLink('lifebuoy', 'Support', config.supportUrl)}
          {renderLink(
            'shield-lock-outline',
            'Privacy policy',
            config.privacyUrl,
          )}
          <NavigationItem
            routeName={ROUTES.COMMUNITY_RULES}
            icon="hand-heart-outline"
            title="Community rules"
          />
        </Section>
        <Footnote>
          Earshot needs an internet connection and doesn’t replace emergency
          services.
        </Footnote>
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  brand: {alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.sm},
  title: {marginTop: spacing.sm},
});

export default AboutScreen;
