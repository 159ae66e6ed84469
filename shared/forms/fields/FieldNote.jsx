// The line under a field: its error if it has one, and otherwise its help.
import Caption from '@/shared/components/text/Caption';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';

export default function FieldNote({ help, error, style }) {
  useAnnouncement(error);
  if (!error && !help) return null;
  return (
    <Caption
      key={error ? 'error' : 'help'}

      tone={error ? 'bad' : 'muted'}
      role={error ? 'alert' : undefined}
      style={style}
    >
      {error ?? help}
    </Caption>
  );
}
