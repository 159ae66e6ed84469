// The minus or the plus of a stepper, for a `step` of −1 or 1.
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import IconButton from './IconButton';

export default function StepButton({ step, ...props }) {
  return <IconButton repeats icon={step < 0 ? Minus : Plus} {...props} />;
}
