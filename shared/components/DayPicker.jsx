// A day field on iOS: the system's wheels in a sheet. Android and the web have twins.
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { localDayOf, localNoonOf } from '../../engine/calendar';
import { useLook } from '../hooks/useLook';
import ButtonPair from './ButtonPair';
import DayButton from './DayButton';
import Prompt from './Prompt';
import Sheet from './Sheet';

/** Days are strings. `value` is '' until one is chosen, and the picker then opens at `start`. */
export default function DayPicker({ start, limit, onChange, onBlur, ...field }) {
  const { scheme } = useLook();
  const [draft, setDraft] = useState(null);

  function close() {
    setDraft(null);
    onBlur();
  }

  function choose() {
    onChange(draft);
    close();
  }

  return (
    <>
      <DayButton {...field} onOpen={() => setDraft(field.value || start)} />
      {draft && (
        <Sheet label={field.label} onClose={close}>
          <Prompt title={field.label} />
          <DateTimePicker
            testID="day-wheels"
            mode="date"
            display="spinner"
            themeVariant={scheme}
            value={localNoonOf(draft)}
            minimumDate={localNoonOf(limit.min)}
            maximumDate={localNoonOf(limit.max)}
            onValueChange={(_event, date) => setDraft(localDayOf(date))}
            style={styles.wheels}
          />
          <ButtonPair
            first={{ label: 'Cancel', onPress: close }}
            second={{ label: 'Done', onPress: choose }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
