import {StyleSheet, View} from 'react-native';
import {useChannelAudio} from '../../hooks/radio/useChannelAudio';
import {useRadioControls} from '../../hooks/radio/useRadioControls';
import {spacing} from '../../theme/tokens';
import BottomSheet from '../common/BottomSheet';
import IconButton from '../common/IconButton';
import ListItem from '../common/ListItem';
import RadioListItem from '../common/RadioListItem';
import {AUDIO_ROUTES} from './audioRoutes';

const VOLUME_STEP_COUNT = 5;

const SoundSheet = ({channelId, ...props}) => {
  const {route, availableRoutes, setRoute} = useRadioControls();
  const {volume, setVolume} = useChannelAudio(channelId);
  const step = Math.round(volume * VOLUME_STEP_COUNT);

  const renderStepButton = (icon, label, nextStep) => (
    <IconButton
      icon={icon}
      label={label}
      variant="secondary"
      isDisabled={nextStep < 1 || nextStep > VOLUME_STEP_COUNT}
      onPress={() => setVolume(nextStep / VOLUME_STEP_COUNT)}
    />
  );

  return (
    <BottomSheet title="Sound" {...props}>
      <ListItem
        icon="tune-vertical"
        title="Channel volume"
        subtitle={`${Math.round(volume * 100)}%`}
        action={
          <View style={styles.steps}>
            {renderStepButton('minus', 'Quieter', step - 1)}
            {renderStepButton('plus', 'Louder', step + 1)}
          </View>
        }
      />
      {availableRoutes.map(name => (
        <RadioListItem
          key={name}
          icon={AUDIO_ROUTES[name].icon}
          title={AUDIO_ROUTES[name].label}
          isSelected={name === route}
          onPress={() => setRoute(name)}
        />
      ))}
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  steps: {flexDirection: 'row', gap: spacing.sm},
});

export default SoundSheet;
