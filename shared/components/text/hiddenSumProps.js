// Props for a Text that holds a hidden sum, so that a screen reader says `spoken` in its place.
export const hiddenSumProps = (spoken) => ({ 'aria-label': spoken });
