// A Figure whose text changes on every step of a drag. Only the string re-renders: the Text around
// it does so when its size or colour must change, which is rare.
import { useStore } from 'zustand';
import { TYPE } from '../constants/theme';
import { useLook } from '../hooks/useLook';
import { sizeToFit } from '../utils/textWidth';
import AppText from './AppText';
import { DIGITS } from './Figure';
import LiveString from './LiveString';

/** `text` is a selector on the zustand `store`; `tone` is a colour's name, or a selector for one. */
export default function LiveFigure({
  store,
  text,
  tone,
  variant = 'strong',
  width,
  style,
  ...props
}) {
  const { cardWidth, textScale } = useLook();
  const room = width ?? cardWidth;
  const fullSize = TYPE[variant].size * textScale;
  const maxSize = useStore(store, (state) =>
    Math.min(fullSize, sizeToFit(text(state), '\n', room)),
  );
  const liveTone = useStore(store, (state) => (typeof tone === 'function' ? tone(state) : tone));

  return (
    <AppText variant={variant} tone={liveTone} maxSize={maxSize} style={[DIGITS, style]} {...props}>
      <LiveString store={store} text={text} />
    </AppText>
  );
}
