// The slider on the web is the browser's own: the library's has no keys and no value to announce.
import { memo, useEffect, useLayoutEffect, useRef } from 'react';
import { clampTo } from '@/engine';
import FixedBlock from '@/shared/components/layout/FixedBlock';
import { TOUCH_SIZE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import { listenToMoves } from '@/shared/live/listenToMoves';

const TRACK =
  'height: 6px; border-radius: 3px; background: linear-gradient(to right, var(--done) var(--at), var(--rest) 0);';
const THUMB_SIZE = 22;
const THUMB = `appearance: none; width: ${THUMB_SIZE}px; height: ${THUMB_SIZE}px; margin-top: -8px; border: 0; border-radius: 50%; background: var(--thumb);`;
const CSS = `
  .stop-slider { appearance: none; width: 100%; height: 100%; margin: 0; background: none; cursor: pointer; touch-action: pan-y; }
  .stop-slider::-webkit-slider-container { pointer-events: none; }
  .stop-slider::-webkit-slider-runnable-track { ${TRACK} }
  .stop-slider::-moz-range-track { ${TRACK} }
  .stop-slider::-webkit-slider-thumb { ${THUMB} }
  .stop-slider::-moz-range-thumb { ${THUMB} }`;

/** How far sideways a finger moves before it is dragging, and not starting to scroll. */
const SLOP = 6;

function moveThumb(input, index) {
  input.value = index;
  input.style.setProperty('--at', `${(index * 100) / input.max}%`);
}

const stopAt = (x, { left, width }, lastIndex) =>
  clampTo(Math.round(((x - left - THUMB_SIZE / 2) * lastIndex) / (width - THUMB_SIZE)), {
    min: 0,
    max: lastIndex,
  });

function StopSlider({ label, scale, value, valueText, onPreview, onCommit, onCancel }) {
  const { colors } = useLook();
  const ref = useRef(null);
  const index = scale.indexOf(value);
  /** While a pointer is down: `{ x, y, box, isDragging, isScrolling, stop }`. */
  const hold = useRef(null);

  useLayoutEffect(() => moveThumb(ref.current, index), [index]);

  // A finger is followed here, since the browser's own slider lays the page out again at each move. It may
  // go on to scroll the page, so it counts only once it has moved sideways, or has lifted as a tap.
  useEffect(() => {
    const input = ref.current;
    const listening = new AbortController();
    const on = (event, handle) =>
      input.addEventListener(event, handle, { signal: listening.signal, passive: true });

    function show() {
      const { isDragging, stop } = hold.current;
      moveThumb(input, isDragging ? stop : index);
      if (isDragging) onPreview(scale.valueAt(stop));
    }
    function settleAt(stop) {
      moveThumb(input, stop);
      if (stop === index) onCancel();
      else onCommit(scale.valueAt(stop));
    }

    function follow({ clientX, clientY }) {
      const held = hold.current;
      if (!held?.box) return;
      const stop = stopAt(clientX, held.box, scale.lastIndex);
      if (held.isDragging && stop === held.stop) return;
      held.stop = stop;
      held.isDragging ||= Math.abs(clientX - held.x) > Math.max(SLOP, Math.abs(clientY - held.y));
      show();
    }

    on('pointerdown', ({ clientX: x, clientY: y, pointerType }) => {
      const box = input.getBoundingClientRect();
      hold.current =
        pointerType === 'touch'
          ? { x, y, box, stop: stopAt(x, box, scale.lastIndex) }
          : { isDragging: true, stop: index };
    });
    listenToMoves(input, follow, listening.signal);
    on('input', (event) => {
      event.stopPropagation();
      if (!hold.current) return settleAt(input.valueAsNumber);
      hold.current.stop = input.valueAsNumber;
      return show();
    });
    on('pointercancel', () => {
      hold.current = { isScrolling: true };
      settleAt(index);
    });
    for (const event of ['pointerup', 'touchend', 'touchcancel']) {
      on(event, () => {
        const held = hold.current;
        hold.current = null;
        if (held && !held.isScrolling) settleAt(held.stop);
      });
    }
    return () => listening.abort();
  }, [index, onCancel, onCommit, onPreview, scale]);

  return (
    <FixedBlock height={TOUCH_SIZE}>
      <style href="stop-slider" precedence="default">
        {CSS}
      </style>
      <input
        ref={ref}
        type="range"
        className="stop-slider"
        max={scale.lastIndex}
        aria-label={`${label} slider`}
        aria-valuenow={index}
        aria-valuetext={valueText}
        style={{ '--done': colors.violet, '--rest': colors.track, '--thumb': colors.accent }}
      />
    </FixedBlock>
  );
}

export default memo(StopSlider);
