// The model of docs/model.md, word for word and month by month, with no thought for speed. It
// shares no code with the engine, so that tests can hold one against the other.
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const reaches = (amount, threshold) => amount >= threshold - 0.005;
const SIGNS = {
  income: 1,
  cost: -1,
  paymentEnds: 1,
  spendLess: 1,
  saveMore: 1,
  saveLess: -1,
  careerBreak: -1,
};
const SAVING = ['saveMore', 'saveLess'];

export function reference({ profile, accounts, assumptions, events = [], today }) {
  function ageOf(birthDate) {
    const [[year, month], [birthYear, birthMonth]] = [today, birthDate].map((day) =>
      day.split('-'),
    );
    return (year - birthYear) * 12 + (month - birthMonth);
  }
  const [age, partnerAge] = [profile.birthDate, profile.partnerBirthDate ?? profile.birthDate].map(
    ageOf,
  );
  const E = 1200 - age;
  const L = 1200 - Math.min(age, partnerAge);
  const steps = Array.from({ length: L + 2 }, (_, j) => j);
  const monthOf = (years, { isPartners } = {}) =>
    Math.round(years * 12) - (isPartners ? partnerAge : age);
  const inflation = 1 + assumptions.inflationPct / 100;
  const g = ((1 + assumptions.nominalReturnPct / 100) / inflation) ** (1 / 12);
  const prices = steps.map((j) => inflation ** ((j - 1) / 12));
  const counted = events.filter(({ isCounted }) => isCounted);
  const unlocks = accounts.map((one) =>
    one.lockedUntilAge ? Math.min(L, monthOf(one.lockedUntilAge, one)) : 0,
  );
  const unlocksFor = (k) =>
    unlocks.map((u, at) => Math.min(u, k + 12 * (accounts[at].opensYearsAfterStop ?? Infinity)));

  const once = (kind, j) =>
    sum(counted.filter((e) => e.kind === kind && monthOf(e.fromAge, e) === j).map((e) => e.amount));
  const monthly = ({ kind, amount, per }) => (SIGNS[kind] * amount) / (per === 'year' ? 12 : 1);
  const isFixedLoan = (e) => e.kind === 'paymentEnds' && !e.risesWithInflation;
  function isPaid(e, j, k) {
    if (e.fromAge === 'stop' && e.forYears)
      return j <= Math.min(L, k + Math.round(e.forYears * 12));
    if (typeof e.fromAge === 'number' && j - 1 < monthOf(e.fromAge, e)) return false;
    return Math.round((e.untilAge ?? 100) * 12) >= 1200 || j - 1 < monthOf(e.untilAge, e);
  }
  const isOnBreak = steps.map((j) => counted.some((e) => e.kind === 'careerBreak' && isPaid(e, j)));

  const whileWorking = steps.map((j) =>
    sum(
      counted.map((e) => {
        if (!SIGNS[e.kind] || e.fromAge === 'stop' || !isPaid(e, j)) return 0;
        if ([...SAVING, 'paymentEnds', 'spendLess'].includes(e.kind) && isOnBreak[j]) return 0;
        if (isFixedLoan(e))
          return monthly(e) / inflation ** (Math.max(0, monthOf(e.fromAge, e)) / 12);
        return e.risesWithInflation ? monthly(e) : monthly(e) / prices[j];
      }),
    ),
  );

  /** Recurring events in step j after stopping in month k: those that rise, and the rest as they are paid. */
  function onceStopped(j, k) {
    let [rising, fixed] = [0, 0];
    for (const e of counted) {
      if (!SIGNS[e.kind] || SAVING.includes(e.kind) || e.kind === 'careerBreak') continue;
      if (isFixedLoan(e)) {
        rising += monthly(e);
        if (!isPaid(e, j, k)) fixed -= monthly(e);
      } else if (isPaid(e, j, k) && e.risesWithInflation) rising += monthly(e);
      else if (isPaid(e, j, k)) fixed += monthly(e);
    }
    return { rising, fixed };
  }

  const savingGrowth = 1 + (assumptions.savingGrowthPct ?? 0) / 100;
  const scale = steps.map((j) => (isOnBreak[j] ? 0 : savingGrowth ** Math.floor((j - 1) / 12)));
  const extra = steps.map((j) => (isOnBreak[j] ? 0 : profile.extraMonthlySaving));

  const all = [...accounts, { balance: 0, monthlyContribution: 0, taxedPct: 50 }];
  const places = all.map((_, at) => at);
  const other = accounts.length;
  /** Null for an invested account. */
  const ownFactors = all.map(({ returnPct = null, isCash }) => {
    if (returnPct !== null) return ((1 + returnPct / 100) / inflation) ** (1 / 12);
    return isCash ? 1 : null;
  });
  const steadyPlaces = places.filter((at) => ownFactors[at] !== null);

  /** Each month's `total`, `balances`, their `locked` parts, the `shortfall`, and that step's `earned`. */
  function run(growthIn = () => g) {
    const balances = all.map(({ balance }) => balance);
    const paidIn = all.map((one) => one.paidIn ?? null);
    const heldBy = (some) => sum(some.map((at) => balances[at]));
    /** Takes what it can of an amount, and returns the rest. */
    function take(some, amount) {
      const held = heldBy(some);
      for (const at of some) balances[at] = amount < held ? balances[at] * (1 - amount / held) : 0;
      return Math.max(0, amount - held);
    }
    const months = [];
    for (let j = 0, shortfall = 0; j <= E; j++) {
      let earned = 0;
      if (j > 0) {
        for (const at of places) {
          const gain = balances[at] * ((ownFactors[at] ?? growthIn(j)) - 1);
          const contribution = all[at].monthlyContribution * scale[j];
          earned += gain;
          balances[at] += gain + contribution;
          if (paidIn[at] !== null) paidIn[at] = paidIn[at] / inflation ** (1 / 12) + contribution;
        }
        const open = places.filter((at) => at === other || unlocks[at] <= j);
        const steady = open.filter((at) => ownFactors[at] !== null);
        const invested = open.filter((at) => ownFactors[at] === null);
        let loose = extra[j] + once('windfall', j) + whileWorking[j] - shortfall;
        for (const at of steady) {
          const above = Math.max(0, balances[at] - (all[at].keepUpTo ?? Infinity));
          loose += above;
          balances[at] -= above;
        }
        loose -= take(steady, once('purchase', j));
        shortfall = take(steady, take(invested, Math.max(0, -loose)));
        const held = heldBy(invested);
        const own = invested.filter((at) => at !== other);
        if (loose > 0 && held > 0) for (const at of invested) balances[at] *= 1 + loose / held;
        else if (loose > 0 && own.length > 0)
          for (const at of own) balances[at] = loose / own.length;
        else if (loose > 0) balances[other] = loose;
      }
      months.push({
        total: sum(balances) - shortfall,
        balances: [...balances],
        locked: accounts.map((_, at) => Math.max(0, balances[at] - (paidIn[at] ?? 0))),
        shortfall,
        earned,
      });
    }
    return months;
  }
  const months = run();

  const taxes = months.map(({ balances }) => {
    const taxedPart = sum(balances.map((one, at) => (one * (all[at].taxedPct ?? 100)) / 100));
    const share = sum(balances) > 0 ? taxedPart / sum(balances) : 1;
    return (share * (assumptions.retirementTaxPct ?? 0)) / 100;
  });
  const taxed = (x, k) => (x > 0 ? x / (1 - taxes[k]) : x);
  const spending = assumptions.retirementSpending ?? profile.annualSpending;
  const [purchases, windfalls] = ['purchase', 'windfall'].map((kind) =>
    steps.map((j) => once(kind, j)),
  );
  const oneOffs = (j, k) => taxed(purchases[j], k) - windfalls[j];
  const usualEvents = steps.map((j) => onceStopped(j, -Infinity));
  const longestTerm = Math.max(
    0,
    ...counted.map(({ forYears }) => (forYears ? forYears * 12 + 1 : 0)),
  );
  const eventsIn = (j, k) => (j <= k + longestTerm ? onceStopped(j, k) : usualEvents[j]);

  /** The recurring part of a step's need, at a level of prices and with some `cut` in yearly spending. */
  const regular = (j, k, level, cut = 0, { rising, fixed } = eventsIn(j, k)) =>
    taxed((spending - cut) / 12 - rising - fixed / level, k);

  const W = 1200 / assumptions.withdrawalRatePct;
  const H = Math.floor(W / 2);

  /** For stopping in month k: the target, and by each last step that is counted, the `highest` sum so far. */
  function weighFrom(k) {
    const highest = [];
    let [early, atRate, earlyWeight, atRateWeight, earlyLeft, atRateLeft, most] = [
      0,
      0,
      1,
      1,
      W,
      W,
      0,
    ];
    for (let j = k + 1; j <= L; j++) {
      if (j - k > H) earlyWeight /= 1 + 1 / (W - H);
      atRateWeight /= 1 + 1 / W;
      const need = regular(j, k, prices[j]) + oneOffs(j, k);
      early += earlyWeight * need;
      atRate += atRateWeight * need;
      earlyLeft -= earlyWeight;
      atRateLeft -= atRateWeight;
      if (early > most) most = early;
      if (atRate > most) most = atRate;
      highest[j - k] = most;
    }
    const forEver = Math.max(0, regular(L + 1, k, prices[L + 1]));
    const target = Math.max(
      most,
      early + forEver * earlyLeft,
      atRate + Math.min(forEver, taxed(spending / 12, k)) * atRateLeft,
    );
    return { target, highest };
  }
  const sums = [];
  const weighed = (k) => (sums[k] ??= weighFrom(k));
  const targetIn = (k) => weighed(k).target;

  function required({ locked }, k) {
    const opens = unlocksFor(k);
    const lockedUntil = (u) => sum(locked.filter((_, at) => opens[at] >= u));
    return Math.max(
      targetIn(k),
      ...opens.filter((u) => u > k).map((u) => weighed(k).highest[u - k] + lockedUntil(u)),
    );
  }

  const first = (months, test) => {
    const found = months.findIndex(test);
    return found < 0 ? null : found;
  };
  const dateOf = (months) => first(months, (month, k) => reaches(month.total, required(month, k)));

  const requiredIn = (k) => required(months[k], k);
  const fiMonthIndex = dateOf(months);
  const enoughMonthIndex = first(months, ({ total }, k) => reaches(total, targetIn(k)));
  const fiNumber =
    fiMonthIndex === null
      ? requiredIn(0)
      : Math.max(requiredIn(fiMonthIndex), targetIn(enoughMonthIndex));
  const c = monthOf(assumptions.coastAge);
  const G = Math.max(1, g);
  const contributions = sum(accounts.map(({ monthlyContribution }) => monthlyContribution));
  const coasting = steps.map((j) => {
    const saving = contributions * scale[j] + extra[j] + whileWorking[j];
    return (Math.min(0, saving) + once('windfall', j) - once('purchase', j)) * G ** (c - j);
  });
  const endsAfterStop = (e) =>
    e.kind === 'income' &&
    e.fromAge === 'stop' &&
    (e.forYears || Math.round((e.untilAge ?? 100) * 12) < 1200);
  const unpaid = counted.filter((e) => !endsAfterStop(e));
  const coastTargetIn =
    unpaid.length < counted.length
      ? reference({ profile, accounts, assumptions, events: unpaid, today }).targetIn
      : targetIn;
  function coastNumber(k) {
    if (k >= c) return requiredIn(k);
    const wanted = Math.max(0, coastTargetIn(c) - sum(coasting.slice(k + 1, c + 1)));
    const { balances } = months[k];
    const S = sum(steadyPlaces.map((at) => balances[at]));
    const grown = sum(
      steadyPlaces.map((at) => balances[at] * Math.max(1, ownFactors[at]) ** (c - k)),
    );
    const steadyPart = grown > 0 ? S * Math.min(1, wanted / grown) : 0;
    return Math.min(requiredIn(k), steadyPart + Math.max(0, wanted - grown) / G ** (c - k));
  }

  /**
   * Stops in month k, and gives a function that lives on from there. Its `marketIn(n)` has the nth step's
   * `growth`, the `priceRise` since stopping, and whether stocks are down.
   */
  function stopIn(k) {
    const { total, balances, locked } = months[k];
    const whole = Math.max(total, sum(steadyPlaces.map((at) => balances[at])));
    const shareOf = (at) => (total > 0 ? balances[at] / whole : 0);
    const steadyShare = sum(steadyPlaces.map(shareOf));
    const steadyGrowth = sum(steadyPlaces.map((at) => shareOf(at) * ownFactors[at]));
    const opens = unlocksFor(k);
    const lockedIn = steps.map((j) => sum(locked.filter((_, at) => opens[at] >= j)));
    const paid = steps.map((j) => eventsIn(j, k));
    const loans = 12 * sum(counted.filter(({ kind }) => kind === 'paymentEnds').map(monthly));
    const cut = (Math.max(0, spending - loans) * (assumptions.crashCutPct ?? 0)) / 100;
    return (marketIn = (n) => ({ growth: g, priceRise: prices[n] })) => {
      const life = { balances: [total], shortIn: null, runsOutIn: null };
      for (let j = k + 1, grown = 1, balance = total; j <= L && !life.runsOutIn; j++) {
        const market = marketIn(j - k);
        const growth = steadyGrowth + (1 - steadyShare) * market.growth;
        grown *= growth;
        const need =
          regular(j, k, prices[k + 1] * market.priceRise, market.isDown ? cut : 0, paid[j]) +
          oneOffs(j, k);
        balance = balance * growth - need;
        if (!reaches(balance - lockedIn[j] * grown, 0)) life.shortIn ??= j;
        if (reaches(balance, 0)) life.balances.push(balance);
        else life.runsOutIn = j;
      }
      return life;
    };
  }

  return {
    months,
    targetIn,
    requiredIn,
    run,
    dateOf,
    stopIn,
    fiNumber,
    coastNumber: coastNumber(0),
    indexes: {
      fiMonthIndex,
      enoughMonthIndex,
      shortMonthIndex: first(
        months,
        ({ shortfall }, k) => k <= (fiMonthIndex ?? E) && !reaches(0, shortfall),
      ),
      halfwayMonthIndex:
        fiNumber < 0.005
          ? fiMonthIndex
          : first(months, ({ total }) => reaches(total, fiNumber / 2)),
      coastMonthIndex: first(
        months,
        ({ total }, k) => k === fiMonthIndex || (k < c && reaches(total, coastNumber(k))),
      ),
    },
  };
}
