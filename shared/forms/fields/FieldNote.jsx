// The line under a field: its error if it has one, and otherwise its help.
import AppText from '@/shared/components/text/AppText';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';

export default function FieldNote({ help, error, style }) {
  useAnnouncement(error);
  if (!error && !help) return null;
  return (
    <AppText
      key={error ? 'error' : 'help'}
      variant="caption"
      tone={error ? 'bad' : 'muted'}
      role={error ? 'alert' : undefined}
      style={style}
    >
      {error ?? help}
    </AppText>
  );
}
