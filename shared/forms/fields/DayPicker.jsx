// A day field on iOS: the system's wheels in a sheet. Android and the web have twins.
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { localDayOf, localNoonOf } from '@/engine';
import ButtonPair from '@/shared/components/buttons/ButtonPair';
import Prompt from '@/shared/components/cards/Prompt';
import Sheet from '@/shared/components/layout/Sheet';
import { useLook } from '@/shared/hooks/useLook';
import DayButton from './DayButton';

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
