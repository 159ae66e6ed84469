// The slider on the web is the browser's own: the library's has no keys and no value to announce.
import { memo, useEffect, useLayoutEffect, useRef } from 'react';
import { clampTo } from '@/engine';
import FixedBlock from '@/shared/components/layout/FixedBlock';
import { TOUCH_SIZE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import { listenToMoves } from '@/shared/live/listenToMoves';
import { addToSheet } from '@/shared/live/sheet';
import { circleOutline } from '@/shared/utils/circleOutline';
import { aloud } from '@/shared/utils/numberFormat';

const TRACK_HEIGHT = 6;
const TRACK = `height: ${TRACK_HEIGHT}px; border-radius: 3px; background: linear-gradient(to right, var(--done) var(--at), var(--rest) 0);`;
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

/** The parts that paint a slider in its input's place. `shareOf` gives how far along its thumb is. */
function partsOf(input, colors, shareOf) {
  const { x, top, width, height } = input.getBoundingClientRect();
  const part = (style, read) => ({ brush: { x, y: top + height / 2, style }, read });
  const track = (strokeStyle, endOf) =>
    part(
      { strokeStyle, lineWidth: TRACK_HEIGHT, lineCap: 'round' },
      () => `M${TRACK_HEIGHT / 2},0H${endOf()}`,
    );
  const centre = () => THUMB_SIZE / 2 + shareOf() * (width - THUMB_SIZE);
  const disc = circleOutline(THUMB_SIZE / 2);
  return [
    track(colors.track, () => width - TRACK_HEIGHT / 2),
    track(colors.violet, centre),
    part({ fillStyle: colors.accent }, () => `M${centre()},0${disc}`),
  ];
}

/** @returns A ref to `moveThumb(stop, isMoving)`. The thumb also goes to each new resting `index`. */
function useThumb(ref, index, lastIndex) {
  const { colors } = useLook();
  const moveThumb = useRef(null);
  useLayoutEffect(() => {
    const node = ref.current;
    let at = index;
    const painted = addToSheet({
      node,
      measure: () => partsOf(node, colors, () => at / lastIndex),
      write() {
        node.value = at;
        node.style.setProperty('--at', `${(at * 100) / lastIndex}%`);
      },
    });
    moveThumb.current = (stop, isMoving) => {
      at = stop;
      painted.update(isMoving);
    };
    moveThumb.current(index, false);
    return painted.remove;
  }, [colors, index, lastIndex, ref]);
  return moveThumb;
}

const isSecondFinger = ({ isPrimary, targetTouches }) =>
  isPrimary === false || targetTouches?.length > 0;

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

  const moveThumb = useThumb(ref, index, scale.lastIndex);

  // A finger is followed here, since the browser's own slider lays the page out again at each move. It may
  // go on to scroll the page, so it counts only once it has moved sideways, or has lifted as a tap.
  useEffect(() => {
    const input = ref.current;
    const listening = new AbortController();
    const on = (name, handle) =>
      input.addEventListener(name, (event) => isSecondFinger(event) || handle(event), {
        signal: listening.signal,
        passive: true,
      });

    function show() {
      const { isDragging, stop } = hold.current;
      moveThumb.current(isDragging ? stop : index, isDragging);
      if (isDragging) onPreview(scale.valueAt(stop));
    }
    function settleAt(stop) {
      moveThumb.current(stop, false);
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
  }, [index, moveThumb, onCancel, onCommit, onPreview, scale]);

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
        aria-valuetext={aloud(valueText)}
        style={{ '--done': colors.violet, '--rest': colors.track, '--thumb': colors.accent }}
      />
    </FixedBlock>
  );
}

export default memo(StopSlider);
