// The slider on the web is the browser's own: the library's has no keys and no value to announce.
import { memo, useEffect, useLayoutEffect } from 'react';
import FixedBlock from '../../../shared/components/FixedBlock';
import { TOUCH_SIZE } from '../../../shared/constants/theme';
import { useLook } from '../../../shared/hooks/useLook';
import { useOwnMoves } from '../../../shared/hooks/useOwnMoves';

const TRACK =
  'height: 6px; border-radius: 3px; background: linear-gradient(to right, var(--done) var(--at), var(--rest) 0);';
const THUMB =
  'appearance: none; width: 22px; height: 22px; margin-top: -8px; border: 0; border-radius: 50%; background: var(--thumb);';
const CSS = `
  .stop-slider { appearance: none; width: 100%; height: 100%; margin: 0; background: none; cursor: pointer; }
  .stop-slider::-webkit-slider-runnable-track { ${TRACK} }
  .stop-slider::-moz-range-track { ${TRACK} }
  .stop-slider::-webkit-slider-thumb { ${THUMB} }
  .stop-slider::-moz-range-thumb { ${THUMB} }`;

const fillTrack = (input) => input.style.setProperty('--at', `${(input.value * 100) / input.max}%`);

function StopSlider({ label, scale, value, valueText, onPreview, onCommit }) {
  const { colors } = useLook();
  const ref = useOwnMoves();
  const index = scale.indexOf(value);

  useLayoutEffect(() => {
    ref.current.value = index;
    fillTrack(ref.current);
  }, [index, ref]);

  // React has one event for both a drag step and a release, so these listen to the input itself.
  // A drag that returns to where it began ends with no `change`, so the lift counts as well.
  useEffect(() => {
    const input = ref.current;
    const listening = new AbortController();
    const on = (event, handle) =>
      input.addEventListener(event, handle, { signal: listening.signal });
    let hasMoved = false;

    on('input', (event) => {
      event.stopPropagation();
      hasMoved = true;
      fillTrack(input);
      onPreview(scale.valueAt(input.valueAsNumber));
    });
    for (const event of ['change', 'pointerup', 'touchcancel']) {
      on(event, () => {
        if (hasMoved) onCommit(scale.valueAt(input.valueAsNumber));
        hasMoved = false;
      });
    }
    return () => listening.abort();
  }, [onCommit, onPreview, ref, scale]);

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
