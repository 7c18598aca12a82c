import {useDispatch, useSelector} from 'react-redux';
import {selectActivity} from '../../store/radio/activitySlice';
import {selectRoute} from '../../store/radio/radioSelectors';
import {
  radioSettingsChanged,
  selectRadioSettings,
} from '../../store/radio/radioSettingsSlice';

/** Returns the settings that apply to all channels, with their setters. */
export const useRadioControls = () => {
  const dispatch = useDispatch();
  const {isRadioOn, isAllMuted, playbackRate} =
    useSelector(selectRadioSettings);
  const createSetter = name => value =>
    dispatch(radioSettingsChanged({[name]: value}));

  return {
    isRadioOn,
    isAllMuted,
    playbackRate,
    route: useSelector(selectRoute),
    availableRoutes: useSelector(
      state => selectActivity(state).availableRoutes,
    ),
    setRadioOn: createSetter('isRadioOn'),
    setAllMuted: createSetter('isAllMuted'),
    setPlaybackRate: createSetter('playbackRate'),
    setRoute: createSetter('route'),
  };
};
