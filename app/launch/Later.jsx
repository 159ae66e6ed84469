// One of the screens of `laterCode.js`. A phone has them all in its one bundle.
import { LATER_CODE } from './laterCode';

export default function Later({ screen, ...props }) {
  const Screen = LATER_CODE[screen]().default;
  return <Screen {...props} />;
}
