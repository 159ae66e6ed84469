// A day field on Android: the system's dialog, opened on its list of years.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useRef } from 'react';
import { localDayOf, localNoonOf } from '@/engine';
import { tellProblem } from '@/shared/services/messages';
import DayButton from './DayButton';

export default function DayPicker({ start, limit, onChange, onBlur, ...field }) {
  // A form focuses its first error twice, and each focus would open a dialog.
  const isOpen = useRef(false);

  function close() {
    isOpen.current = false;
    onBlur();
  }

  function open() {
    if (isOpen.current) return;
    isOpen.current = true;
    DateTimePickerAndroid.open({
      mode: 'date',
      startOnYearSelection: true,
      value: localNoonOf(field.value || start),
      // With a maximum alone, the dialog stops at 1970.
      minimumDate: localNoonOf(limit.min),
      maximumDate: localNoonOf(limit.max),
      onValueChange(_event, date) {
        onChange(localDayOf(date));
        close();
      },
      onDismiss: close,
      onError() {
        isOpen.current = false;
        tellProblem("Couldn't open the calendar", 'Please try again.');
      },
    });
  }

  return <DayButton {...field} onOpen={open} />;
}
