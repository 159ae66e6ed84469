// The keys of a slider on the web, as a number of steps.
const STEPS = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 10,
  PageDown: -10,
  End: Infinity,
  Home: -Infinity,
};

export const onSliderKey = (move) => (event) => {
  if (!(event.key in STEPS)) return;
  event.preventDefault();
  move(STEPS[event.key]);
};
