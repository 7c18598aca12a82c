import RadioListItem from '../../components/common/RadioListItem';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ScrollContent from '../../components/common/ScrollContent';
import Section from '../../components/common/Section';
import SwitchListItem from '../../components/common/SwitchListItem';
import {useSettings} from '../../hooks/common/useSettings';

const THEME_OPTIONS = [
  {value: 'dark', icon: 'weather-night', title: 'Dark'},
  {value: 'light', icon: 'white-balance-sunny', title: 'Light'},
  {value: 'system', icon: 'theme-light-dark', title: 'Match my phone'},
];

const TALK_MODE_OPTIONS = [
  {
    value: 'hold',
    icon: 'gesture-tap-hold',
    title: 'Hold to talk',
    subtitle: 'Let go to finish.',
  },
  {
    value: 'tap',
    icon: 'gesture-tap',
    title: 'Tap to talk',
    subtitle: 'Tap again to finish. Easier with gloves or a screen reader.',
  },
];

const PreferencesScreen = () => {
  const {updateSettings, ...settings} = useSettings();

  const renderOptions = (settingName, options) =>
    options.map(({value, ...option}) => (
      <RadioListItem
        key={value}
        {...option}
        isSelected={settings[settingName] === value}
        onPress={() => updateSettings({[settingName]: value})}
      />
    ));

  return (
    <Screen header={<ScreenHeader title="Look and controls" />}>
      <ScrollContent>
        <Section title="Theme">{renderOptions('theme', THEME_OPTIONS)}</Section>
        <Section title="Talk button">
          {renderOptions('talkMode', TALK_MODE_OPTIONS)}
        </Section>
        <Section title="Layout">
          <SwitchListItem
            icon="hand-back-left-outline"
            title="Left-handed"
            subtitle="Mirrors the SOS button and the channel bar."
            value={settings.isLeftHanded}
            onChange={isLeftHanded => updateSettings({isLeftHanded})}
          />
        </Section>
      </ScrollContent>
    </Screen>
  );
};

export default PreferencesScreen;
