// The header takes over the date and age once the headline has scrolled away, so that on a short
// phone they are still in view while the dial is dragged.
import { Text } from 'react-native';
import PageHeader from '../../../shared/components/PageHeader';
import { usePlanStore } from '../../../store/planStore';
import { selectLive } from '../../../store/selectors';
import { outlookWords } from '../services/outlookWords';

export default function DashboardHeader({ showsDate }) {
  const words = usePlanStore((state) => showsDate && outlookWords(state, selectLive));
  // The cards below it describe the saved plan, so a preview says what it is.
  const isPreview = usePlanStore((state) => showsDate && state.dial !== null);
  if (!words) return <PageHeader title="Dashboard" />;

  const note = (
    <>
      <Text testID="fi-age">{words.age}</Text>
      {isPreview && ' · preview only'}
    </>
  );
  return <PageHeader testID="fi-date" title={words.title} note={note} />;
}
