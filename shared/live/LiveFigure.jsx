// A Figure that follows a drag.
import { emsOf, sizeToFit } from '@/shared/components/text/textWidth';
import { TYPE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import LiveText from './LiveText';
import { useLeaf } from './useLive';

/**
 * @param {(preview: object) => string} props.text
 * @param {string | ((preview: object) => string)} [props.tone] A colour's name.
 * @param {number} [props.width] The room that it shrinks to fit.
 * @param {boolean} [props.wraps] For a sentence, which wraps and does not shrink.
 * @param {'left' | 'center' | 'right'} [props.align] The side that holds still as its length changes.
 * @param {boolean} [props.pushes] Whether words follow it in a row, and must make way for it.
 * @param {boolean} [props.staysText] Whether a browser keeps it as real text all through a drag.
 */
export default function LiveFigure({
  text,
  tone,
  variant = 'strong',
  width,
  align = 'left',
  pushes,
  ...props
}) {
  const { colors, cardWidth, scaleOf } = useLook();
  const room = width ?? cardWidth;
  const fullSize = TYPE[variant].size * scaleOf(variant);

  const leaf = useLeaf((preview) => {
    const words = text(preview);
    const fontSize = props.wraps ? fullSize : Math.min(fullSize, sizeToFit(words, '\n', room));
    return {
      text: words,
      color: colors[(typeof tone === 'function' ? tone(preview) : tone) ?? 'text'],
      fontSize,
      lines: words.split('\n').length,
      length: pushes ? emsOf(words) * fontSize : 0,
    };
  });

  return <LiveText {...{ leaf, variant, align, room, fullSize, pushes }} {...props} />;
}
