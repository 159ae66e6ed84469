// The dial's keys on the web, each as a number of steps.
import { stepDial } from './dialMoves';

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

export function onDialKey(event) {
  if (!(event.key in STEPS)) return;
  event.preventDefault();
  stepDial(STEPS[event.key]);
}
