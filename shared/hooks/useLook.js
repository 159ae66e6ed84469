// The colours and the room that the device gives. `LookProvider` reads them once for the whole app.
import { createContext, useContext } from 'react';

export const LookContext = createContext(null);

/**
 * @returns {{ colors: object, scheme: 'light' | 'dark', textScale: number, pageWidth: number,
 *   cardWidth: number, isCramped: boolean, scaleOf: Function, lineOf: Function }} `pageWidth` is
 *   the room inside the page's margins and `cardWidth` inside a card's. `isCramped` means that text
 *   is too large to sit side by side. For a type variant, `scaleOf` gives how much it is enlarged
 *   and `lineOf` the height of one line.
 */
export const useLook = () => useContext(LookContext);
