// Muted text that explains what is beside it. With nothing to say, it draws nothing.
import AppText from './AppText';

export default function HelpText(props) {
  return props.children ? <AppText variant="small" tone="muted" {...props} /> : null;
}
