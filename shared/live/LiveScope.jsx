// A leaf is a figure, a path or a fade that changes during a drag. This gives the leaves inside it
// the preview to show while no finger is down (`resting`), and one drag to follow.
import { useEffect, useReducer, useState } from 'react';
import { createDrag } from './drag';
import { DragContext, RestingContext } from './useLive';

export default function LiveScope({ resting, children }) {
  const [releases, onRelease] = useReducer((count) => count + 1, 0);
  const [fault, onFault] = useState(null);
  const [drag] = useState(() => createDrag({ onRelease, onFault }));
  // Only after the leaves have drawn the release, or the old figures would show for a frame.
  useEffect(() => drag.clear(), [drag, releases]);
  if (fault) throw fault;

  return (
    <DragContext value={drag}>
      <RestingContext value={resting}>{children}</RestingContext>
    </DragContext>
  );
}
