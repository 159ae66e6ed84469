// The header takes over the date once the headline has scrolled away, so that on a short phone the
// date is still in view while the dial is dragged.
import PageHeader from '../../../shared/components/PageHeader';

import { usePlanStore } from '../../../store/planStore';
import { selectLive } from '../../../store/selectors';
import { outlookWords } from '../services/outlookWords';

export default function DashboardHeader({ showsDate }) {
  const title = usePlanStore((state) =>
    showsDate ? outlookWords(state, selectLive).title : 'Dashboard',
  );
  return <PageHeader title={title} />;
}
