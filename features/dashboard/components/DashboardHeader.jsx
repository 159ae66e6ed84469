// The header takes over the date once the headline has scrolled away, so that on a short phone the
// date is still in view while the dial is dragged.
import PageHeader from '../../../shared/components/PageHeader';
import { resultTitle } from '../../../shared/utils/timeFormat';
import { usePlanStore } from '../../../store/planStore';
import { selectLive } from '../../../store/selectors';

export default function DashboardHeader({ showsDate }) {
  const title = usePlanStore((state) => (showsDate ? resultTitle(selectLive(state)) : 'Dashboard'));
  return <PageHeader title={title} />;
}
