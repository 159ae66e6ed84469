// Where each counted event, and its name, lie on the timeline of ages.
import { EVENT_KINDS, FINAL_AGE, isTerm } from '@/engine';

const USUAL_LAST_AGE = 80;
const MOST_LANES = 6;
const MARGIN = 12;
const GAP = 10;
const LONGEST_LABEL = 130;

/** SVG text cannot be measured before it is drawn, so this errs on the wide side. */
const letterWidth = (letter) =>
  /[ .,'fijlrt]/.test(letter) ? 4 : /[a-kn-vx-z\d]/.test(letter) ? 7 : 11;

const widthOf = (letters) => letters.reduce((sum, letter) => sum + letterWidth(letter), 0);

function labelOf(name) {
  const letters = [...name];
  if (widthOf(letters) <= LONGEST_LABEL) return name;
  while (widthOf([...letters, '…']) > LONGEST_LABEL) letters.pop();
  return `${letters.join('').trimEnd()}…`;
}

/** An event in the user's own ages, for a partner who is `yearsYounger`. Years from stopping become an end. */
function inOwnAges(event, { stopAge, yearsYounger }) {
  const own = (age) => (typeof age === 'number' && event.isPartners ? age + yearsYounger : age);
  // Until 100 is for life, whoever's 100 it is.
  const endAge =
    event.untilAge >= FINAL_AGE ? FINAL_AGE + Math.max(0, yearsYounger) : own(event.untilAge);
  const untilAge = isTerm(event) && stopAge !== null ? stopAge + event.forYears : endAge;
  return { ...event, fromAge: own(event.fromAge), untilAge };
}

/** The ages between which money moves, and which way. A loan is drawn while it is being paid. */
function spanOf({ kind, fromAge, untilAge }, { age, stopAge, last }) {
  const { sign, isOnce, isLoan, needsWork } = EVENT_KINDS[kind];
  if (isLoan) return { isIn: false, from: age, to: Math.min(fromAge, last) };
  const isIn = sign > 0;
  if (isOnce) return { isIn, isOnce, from: fromAge, to: fromAge };
  const start = fromAge === 'stop' ? (stopAge ?? last) : (fromAge ?? age);
  const to = Math.min(untilAge ?? last, needsWork ? (stopAge ?? last) : last);
  return { isIn, from: Math.max(age, start), to };
}

/**
 * @param {{ age: number, stopAge: number | null, width: number, yearsYounger?: number }} frame The
 *   user's age now and on stopping, the drawing's width, and how much younger a partner is.
 * @returns The `first` and `last` age, `xOf` an age, and the `marks`. Each runs `from` one age `to`
 *   another in its `lane`, counted from the axis up, under a `label` that starts at `labelX`. Marks
 *   in a lane never overlap, and `leftOut` counts the events for which none had room.
 */
export function layOutTimeline(counted, { age, stopAge, width, yearsYounger = 0 }) {
  const events = counted.map((event) => inOwnAges(event, { stopAge, yearsYounger }));
  const named = events.flatMap(({ fromAge, untilAge }) => [fromAge, untilAge]);
  const oldest = Math.max(age, stopAge, ...named.filter((one) => typeof one === 'number'));
  const end = FINAL_AGE + Math.max(0, Math.ceil(yearsYounger / 10) * 10);
  const last = Math.min(end, Math.max(USUAL_LAST_AGE, Math.ceil((oldest + 3) / 10) * 10));
  const first = Math.min(Math.floor(age), last - 10);
  const xOf = (at) => MARGIN + ((width - 2 * MARGIN) * (at - first)) / (last - first);

  const spans = events
    .map((event) => ({ id: event.id, name: event.name, ...spanOf(event, { age, stopAge, last }) }))
    .filter(({ isOnce, from, to }) => (isOnce ? from > age && from <= last : to > from))
    .sort((a, b) => a.from - b.from);

  const marks = [];
  const laneEnds = [];
  for (const span of spans) {
    const label = labelOf(span.name);
    const labelWidth = widthOf([...label]);
    const labelX = Math.min(xOf(span.from), width - labelWidth);
    const free = laneEnds.findIndex((end) => end + GAP <= labelX);
    const lane = free < 0 ? laneEnds.length : free;
    if (lane < MOST_LANES) {
      laneEnds[lane] = Math.max(xOf(span.to), labelX + labelWidth);
      marks.push({ ...span, label, labelX, labelWidth, lane });
    }
  }
  return {
    first,
    last,
    xOf,
    laneCount: laneEnds.length,
    marks,
    leftOut: spans.length - marks.length,
  };
}
