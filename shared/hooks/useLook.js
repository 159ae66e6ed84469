// The colours and the room that the device gives. `LookProvider` reads them once for the whole app.
import { createContext, useContext } from 'react';

export const LookContext = createContext(null);

/**
 * @returns {{ colors: object, scheme: 'light' | 'dark', textScale: number, pageWidth: number,
 *   cardWidth: number, isCramped: boolean, lineOf: (variant: string) => number }} `pageWidth` is
 *   the room inside the page's margins and `cardWidth` inside a card's. `isCramped` means that text
 *   is too large to sit side by side. `lineOf` gives the height of one line of a type variant.
 */
export const useLook = () => useContext(LookContext);
