// Saved data in a later format. It offers no Reset, since an update opens it whole.
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import ProblemPage from '../ProblemPage';

export default function NewerDataScreen() {
  return (
    <ProblemPage
      icon={CircleArrowUp}
      title="A newer app is needed"
      text="Your data was saved by a newer version of Fire Calculator. Update the app to open it. Nothing has been changed."
    />
  );
}
