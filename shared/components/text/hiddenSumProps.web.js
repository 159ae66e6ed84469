// Browsers ignore a label on plain text, so a screen reader gets an unseen copy of it.
const UNSEEN = {
  position: 'absolute',
  top: 0,
  left: 0,
  width: 1,
  height: 1,
  overflow: 'hidden',
  opacity: 0,
  userSelect: 'none',
};

export const hiddenSumProps = (spoken, shown) => ({
  children: (
    <>
      <span aria-hidden>{shown}</span>
      <span style={UNSEEN}>{spoken}</span>
    </>
  ),
});
