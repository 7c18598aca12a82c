import Button from '../../components/common/Button';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScrollContent from '../../components/common/ScrollContent';
import Section from '../../components/common/Section';
import PermissionItem from '../../components/profile/PermissionItem';
import {useServices} from '../../context/ServicesContext';

const PermissionsScreen = () => {
  const {permissions} = useServices();
  return (
    <Screen
      header={<ScreenHeader title="Permissions" />}
      footer={
        <Button
          label="Open Settings"
          icon="cog-outline"
          variant="secondary"
          onPress={permissions.openSettings}
        />
      }>
      <ScrollContent>
        <Section note="Tap a permission to allow it or to change it in Settings.">
          <PermissionItem
            name="microphone"
            icon="microphone-outline"
            title="Microphone"
            subtitle="Talking, voice notes and calls"
          />
          <PermissionItem
            name="notifications"
            icon="bell-outline"
            title="Notifications"
            subtitle="SOS alerts, messages and calls"
          />
          <PermissionItem
            name="location"
            icon="map-marker-outline"
            title="Location"
            subtitle="SOS and what’s nearby"
          />
          <PermissionItem
            name="camera"
            icon="camera-outline"
            title="Camera"
            subtitle="Video in channels, calls and streams"
          />
          <PermissionItem
            name="contacts"
            icon="contacts-outline"
            title="Contacts"
            subtitle="Choosing an SOS contact"
          />
        </Section>
      </ScrollContent>
    </Screen>
  );
};

export default PermissionsScreen;
