// The target as the sum of its parts; or as one formula, where spending is its only part.
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { leverOf, targetParts } from '@/engine';
import LinkButton from '@/shared/components/buttons/LinkButton';
import ValueRow from '@/shared/components/cards/ValueRow';
import { inSentence } from '@/shared/constants/wording';
import { targetLead } from '../services/passages';
import Passage from './Passage';

const EVENTS_AT_FIRST = 8;

const NAMES = {
  tax: 'Tax on what you draw',
  unused: 'Income that comes too late, or is more than you need',
  locked: 'Extra that is locked away',
};

/** The same parts, with the smaller events as one. */
function folded(parts, events) {
  const rest = events.slice(EVENTS_AT_FIRST - 1);
  const amount = rest.reduce((sum, part) => sum + part.amount, 0);
  const others = { kind: 'others', name: `${rest.length} smaller events`, amount };
  return parts.flatMap((part) => (part === rest[0] ? others : rest.includes(part) ? [] : part));
}

export default function TargetSum({ plan, projection, format }) {
  const { money, wholeMoney, neededMoney, number, percent } = format;
  const [showsAll, setShowsAll] = useState(false);
  const [base, ...parts] = useMemo(() => targetParts(projection), [projection]);
  const { withdrawalRatePct } = plan.assumptions;
  const spending = money(leverOf(plan, 'spending'));
  const formula = `${spending} a year ÷ ${percent(withdrawalRatePct)}`;
  const target = neededMoney(projection.fiNumber);
  if (parts.length === 0) return <Passage name="Target" text={`${formula} = ${target}`} />;

  const events = parts.filter(({ event }) => event);
  const isLong = events.length > EVENTS_AT_FIRST;
  // "25 × spending" suits 4%. At 3.5% the multiple is 28.571…, so the row shows the division instead.
  const multiple = 100 / withdrawalRatePct;
  const lead = targetLead({ projection });

  return (
    <>
      <Passage
        name="Target"
        text={
          events.length > 0
            ? `${lead} An event counts for what it brings or costs after that.`
            : lead
        }
      />
      <View testID="target-parts">
        <ValueRow
          text={
            Number.isInteger(multiple * 2)
              ? `${number(multiple)} × spending of ${spending}`
              : formula
          }
          value={wholeMoney(base.amount)}
        />
        {(isLong && !showsAll ? folded(parts, events) : parts).map(
          ({ kind, event, name, amount }) => (
            <ValueRow
              key={event?.id ?? kind}
              text={event ? inSentence(event.name) : (name ?? NAMES[kind])}
              value={`${amount > 0 ? '+' : ''}${wholeMoney(amount)}`}
            />
          ),
        )}
        <ValueRow text="Your target" value={target} tone="accent" />
      </View>
      {isLong && (
        <LinkButton
          title={showsAll ? 'Show fewer' : `Show all ${events.length} events`}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </>
  );
}
