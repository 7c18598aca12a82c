import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect} from 'react';
import {useEffectEvent} from '../../hooks/common/useEffectEvent';

/** Android has one dialog for the date and another for the time. */
const AndroidDateTimePicker = ({valueMs, minimumMs, onConfirm, onCancel}) => {
  const handleConfirm = useEffectEvent(date => onConfirm(date.getTime()));
  const handleCancel = useEffectEvent(() => onCancel());
  const getDateOptions = useEffectEvent(() => ({
    value: new Date(valueMs),
    minimumDate: minimumMs ? new Date(minimumMs) : undefined,
  }));

  useEffect(() => {
    let openMode;
    const openDialog = (mode, options, onSelect) => {
      openMode = mode;
      DateTimePickerAndroid.open({
        ...options,
        mode,
        onValueChange: (_, date) => onSelect(date),
        onDismiss: () => handleCancel(),
        onError: () => handleCancel(),
      });
    };
    openDialog('date', getDateOptions(), value =>
      openDialog('time', {value}, date => handleConfirm(date)),
    );
    return () => {
      DateTimePickerAndroid.dismiss(openMode);
    };
  }, []);

  return null;
};

export default AndroidDateTimePicker;
