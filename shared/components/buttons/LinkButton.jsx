// A quiet button of violet text. `label` is its accessible name where the title alone is not enough.
import AppText from '@/shared/components/text/AppText';
import Touchable from './Touchable';

export default function LinkButton({ title, label = title, variant = 'label', ...props }) {
  return (
    <Touchable label={label} {...props}>
      <AppText variant={variant} tone="accent">
        {title}
      </AppText>
    </Touchable>
  );
}
