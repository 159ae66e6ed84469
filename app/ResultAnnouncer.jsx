// Has a phone's screen reader say the date whenever a save or the dial has moved it.
import { useAnnouncement } from '../shared/hooks/useAnnouncement';
import { capitalised, resultPhrase } from '../shared/utils/timeFormat';
import { usePlanStore } from '../store/planStore';
import { selectDialPreview, selectHasSavings, useToday } from '../store/selectors';

export default function ResultAnnouncer() {
  const projection = usePlanStore(
    (state) => selectHasSavings(state) && selectDialPreview(state).projection,
  );
  const today = useToday();
  useAnnouncement(projection && capitalised(resultPhrase(projection, today)));
  return null;
}
