// The smallest text: a detail or a footnote. With nothing to say, it draws nothing.
import AppText from './AppText';

export default function Caption(props) {
  return props.children ? <AppText variant="caption" tone="muted" {...props} /> : null;
}
