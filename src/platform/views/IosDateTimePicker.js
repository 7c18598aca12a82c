import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import BottomSheet from '../../components/common/BottomSheet';
import Button from '../../components/common/Button';
import {spacing} from '../../theme/tokens';

const IosDateTimePicker = ({valueMs, minimumMs, onConfirm, onCancel}) => {
  const {dark: isDark} = useTheme();
  const [date, setDate] = useState(new Date(valueMs));
  return (
    <BottomSheet isVisible title="Choose a time" onDismiss={onCancel}>
      <DateTimePicker
        mode="datetime"
        display="spinner"
        value={date}
        minimumDate={minimumMs ? new Date(minimumMs) : undefined}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_, nextDate) => setDate(nextDate)}
        style={styles.picker}
      />
      <View style={styles.footer}>
        <Button label="Set time" onPress={() => onConfirm(date.getTime())} />
      </View>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
  footer: {paddingHorizontal: spacing.lg},
});

export default IosDateTimePicker;
