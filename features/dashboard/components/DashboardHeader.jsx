// The header takes over the date once the headline has scrolled away, so that on a short phone the
// date is still in view while the dial is dragged.
import PageHeader from '../../../shared/components/PageHeader';

import { usePlanStore } from '../../../store/planStore';
import { selectLive } from '../../../store/selectors';
import { outlookWords } from '../services/outlookWords';

export default function DashboardHeader({ showsDate }) {
  const date = usePlanStore((state) => showsDate && outlookWords(state, selectLive).title);
  // The cards below it describe the saved plan, so a preview says what it is.
  const isPreview = usePlanStore((state) => showsDate && state.dial !== null);
  if (!date) return <PageHeader title="Dashboard" />;
  return <PageHeader testID="fi-date" title={date} note={isPreview && 'Preview, not applied'} />;
}
