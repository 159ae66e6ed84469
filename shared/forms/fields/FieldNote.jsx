// The line under a field: its error if it has one, and otherwise its help.
import Caption from '@/shared/components/text/Caption';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';

export default function FieldNote({ help, error, style }) {
  useAnnouncement(error);
  if (!error) return <Caption style={style}>{help}</Caption>;
  // The key makes it a new element, which is when a browser reads an alert out.
  return (
    <Caption key="error" tone="bad" role="alert" style={style}>
      {error}
    </Caption>
  );
}
