// Gives the live leaves inside it the preview that they rest on, and one drag to follow.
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
