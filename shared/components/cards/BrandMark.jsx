// The app's mark. `scripts/icons.js` draws it, and the icons with it.
import { SvgXml } from 'react-native-svg';
import mark from '@/assets/mark.json';

export default function BrandMark({ size }) {
  return <SvgXml aria-hidden xml={mark.svg} width={size} height={size} />;
}
