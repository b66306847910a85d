import DateTimePicker from '@react-native-community/datetimepicker';

/** Android's picker is a dialog of its own. */
export function SystemPicker({ title: _title, onPick, onClose, ...picker }) {
  return (
    <DateTimePicker
      {...picker}
      is24Hour
      onDismiss={onClose}
      onValueChange={(_event, date) => {
        onClose();
        onPick(date);
      }}
    />
  );
}
