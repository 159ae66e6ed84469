// What the comparison says of each plan: its results, and the choices that differ.
import { ageIn, dayOfMonthIndex, differencesOf, leverOf } from '@/engine';
import { workEndsOf } from '@/shared/utils/dateMeaning';
import { resultTitle } from '@/shared/utils/resultWords';
import { canSpend, hasStopped, lastingWords } from '@/shared/utils/stoppedWords';
import { capitalised, shortMonth } from '@/shared/utils/timeFormat';
import { lastedPctOf } from '@/store/odds';

/**
 * @typedef {object} Row
 * @property {string} key
 * @property {string} label
 * @property {string} [testID] Of each of its cells.
 * @property {string} [eventId] Set for a row of switches.
 * @property {{ text?: string, tone?: string, isBold?: boolean, isOn?: boolean }[]} cells One for each column.
 */

const NONE = { text: '–', tone: 'muted' };
const NEEDS_DATE = { text: 'Needs a new date', tone: 'caution' };
const WAITING = { text: '…', tone: 'muted' };

const untilCell = (age) => (age ? { text: age === Infinity ? 'For life' : `${age}` } : NONE);

const dateRows = (rowOf, format) => [
  rowOf('Date', 'plan-date', (one) => ({
    text: resultTitle(one, shortMonth),
    isBold: true,
  })),
  rowOf('Age', 'plan-age', (one) =>
    one.fiMonthIndex === null ? NONE : { text: `${ageIn(one, one.fiMonthIndex)}` },
  ),
  rowOf('Part-time until', 'plan-part-time', (one) => untilCell(one.fiDate && workEndsOf(one).own)),
  rowOf('Partner works until their age', 'plan-partner', (one) =>
    untilCell(one.fiDate && workEndsOf(one).partner),
  ),
  rowOf('Target', 'plan-target', (one) => ({ text: format.roughMoney(one.fiNumber) })),
  rowOf('Savings run short', 'plan-short', ({ startDay, shortMonthIndex: month }) =>
    month === null ? NONE : { text: shortMonth(dayOfMonthIndex(startDay, month)), tone: 'bad' },
  ),
];

const stoppedRows = (rowOf, format) => [
  rowOf('Can spend a year', 'plan-can-spend', (one) => ({
    text: format.wholeMoney(canSpend(one)),
    isBold: true,
  })),
  rowOf('Plan to spend', 'plan-spending', ({ plan }) => ({
    text: format.money(leverOf(plan, 'spending')),
  })),
  rowOf('On that, your money', 'plan-lasts', (one) => {
    const { text, tone } = lastingWords(one);
    return { text: capitalised(text), tone };
  }),
];

/**
 * @param {Record<number, object | null>} backtests By column, as far as they are known.
 * @returns {Row[]}
 */
export function resultRows(columns, backtests, format) {
  const projections = columns.map(({ preview }) => preview.projection);
  const rowOf = (label, testID, cellOf) => ({
    key: testID,
    label,
    testID,
    cells: projections.map((one, at) => (columns[at].needsDate ? NONE : cellOf(one, at))),
  });
  const lasted = rowOf('Lasted', 'plan-odds', (_, at) => {
    if (!(at in backtests)) return WAITING;
    return backtests[at] ? { text: format.percent(lastedPctOf(backtests[at])) } : NONE;
  });
  const rows = hasStopped(projections[0]) ? stoppedRows(rowOf, format) : dateRows(rowOf, format);
  rows[0].cells = rows[0].cells.map((cell, at) => (columns[at].needsDate ? NEEDS_DATE : cell));
  return [...rows, lasted].filter(({ cells }) => cells.some((cell) => cell !== NONE));
}

/** Each lever's name, and which of the formatter's functions writes it. */
const LEVER_WORDS = {
  extraMonthly: ['Extra a month', 'money'],
  returnPct: ['Annual return', 'percent'],
  spending: ['Retirement spending', 'money'],
  inflationPct: ['Inflation', 'percent'],
  withdrawalRatePct: ['Withdrawal rate', 'percent'],
  coastAge: ['Coast age', 'number'],
  savingGrowthPct: ['Saving growth', 'percent'],
  retirementTaxPct: ['Tax in retirement', 'percent'],
  stockSharePct: ['Stock share', 'percent'],
  feePct: ['Fees', 'percent'],
  crashCutPct: ['Cut in a crash', 'percent'],
};

/**
 * A figure is bold where it is not that of the plan in use.
 * @param {string[]} switchedIds Events to list though the plans agree on them.
 * @returns {Row[]}
 */
export function differenceRows(columns, switchedIds, format) {
  const plans = columns.map(({ preview }) => preview.plan);
  const present = plans[columns.findIndex(({ isPresent }) => isPresent)];
  const { levers, eventIds } = differencesOf(plans);

  const eventRows = present.events.flatMap(({ id, name }, at) => {
    if (!eventIds.includes(id) && !switchedIds.includes(id)) return [];
    const cells = plans.map(({ events }) => ({ isOn: events[at].isCounted }));
    return { key: id, label: name, eventId: id, cells };
  });
  const leverRows = levers.map((mode) => {
    const [label, writer] = LEVER_WORDS[mode];
    const cells = plans.map((plan) => ({
      text: format[writer](leverOf(plan, mode)),
      isBold: leverOf(plan, mode) !== leverOf(present, mode),
    }));
    return { key: mode, label, cells };
  });
  return [...eventRows, ...leverRows];
}
