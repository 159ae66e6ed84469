// The cards of a review. `review` comes from `useReview`, and its fields are part of `form`.
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { arrivedOneOffs } from '@/engine';
import LinkButton from '@/shared/components/buttons/LinkButton';
import Toggle from '@/shared/components/buttons/Toggle';
import Card from '@/shared/components/cards/Card';
import ValueRow from '@/shared/components/cards/ValueRow';
import AppText from '@/shared/components/text/AppText';
import Caption from '@/shared/components/text/Caption';
import { SPACE } from '@/shared/constants/theme';
import ChoiceField from '@/shared/forms/fields/ChoiceField';
import EntryField from '@/shared/forms/fields/EntryField';
import FieldNote from '@/shared/forms/fields/FieldNote';
import { useFormat, usePlan } from '@/store/selectors';
import { oneOffWords, pricesText } from './reviewWords';
import { figureField, oneOffField } from './useReview';

const ROWS_AT_FIRST = 8;
const PRICES_TITLE = 'Keep up with prices';
const HAPPENED_OPTIONS = [
  { value: true, label: 'It happened' },
  { value: false, label: 'Not yet' },
];

function ReviewCard({ title, text, control, children, ...props }) {
  return (
    <Card style={styles.card} {...props}>
      <View style={styles.top}>
        <AppText variant="heading" role="heading" aria-level={2} style={styles.title}>
          {title}
        </AppText>
        {control}
      </View>
      <Caption style={styles.text}>{text}</Caption>
      {children}
    </Card>
  );
}

function OneOffCard({ form, event }) {
  const name = oneOffField(event);
  const { control } = form.methods;
  const { errors } = useFormState({ control, name });
  const isPutOff = useWatch({ control, name }) === false;
  return (
    <ReviewCard {...oneOffWords(event, usePlan().profile, useFormat())}>
      <View style={styles.answer}>
        <ChoiceField form={form} name={name} columns={2} options={HAPPENED_OPTIONS} />
        <FieldNote
          error={errors[name]?.message}
          help={isPutOff && 'It moves to next month, and stays in your plan.'}
        />
      </View>
    </ReviewCard>
  );
}

export const OneOffCards = ({ form, review }) =>
  review.oneOffs.map((event) => <OneOffCard key={event.id} form={form} event={event} />);

/** The old figure and the new. A tap turns it into a field. */
function FigureRow({ form, figure }) {
  const name = figureField(figure);
  const { money } = useFormat();
  const [isOpen, setOpen] = useState(false);
  const { value } = form.read(name, useWatch({ control: form.methods.control, name }));
  const [label, old] = [form.rules[name].label, money(figure.value)];

  if (isOpen || value === undefined)
    return (
      <View style={styles.answer}>
        <EntryField form={form} name={name} autoFocus={isOpen} help={`It was ${old}`} />
      </View>
    );
  const isSame = value === figure.value;
  return (
    <ValueRow
      text={label}
      was={!isSame && old}
      value={money(value)}
      label={isSame ? `${label}: stays at ${old}` : `${label}: from ${old} to ${money(value)}`}
      hint="Corrects it"
      onPress={() => setOpen(true)}
    />
  );
}

function FigureRows({ form, review }) {
  const [showsAll, setShowsAll] = useState(false);
  // A one-off that has happened leaves the plan, and so has no price to raise.
  const answers = useWatch({
    control: form.methods.control,
    name: review.oneOffs.map(oneOffField),
  });
  const plan = usePlan();
  // A sheet over Update balances comes with that page's answers.
  const happened = review.notYet
    ? arrivedOneOffs(plan).filter(({ id }) => !review.notYet.includes(id))
    : review.oneOffs.filter((_, at) => answers[at]);
  const rows = review.figures.filter(({ item }) => !happened.some(({ id }) => id === item?.id));
  const shown = showsAll ? rows : rows.slice(0, ROWS_AT_FIRST);
  return (
    <>
      {shown.map((figure) => (
        <FigureRow key={figure.key} form={form} figure={figure} />
      ))}
      {shown.length < rows.length && (
        <LinkButton title={`Show all ${rows.length}`} onPress={() => setShowsAll(true)} />
      )}
    </>
  );
}

export function PricesCard({ form, review }) {
  const format = useFormat();
  const { savingGrowthPct } = usePlan().assumptions;
  const { prices, keepsUp, setKeepsUp } = review;
  if (!prices) return null;
  return (
    <ReviewCard
      testID="prices"
      title={PRICES_TITLE}
      text={pricesText(review, savingGrowthPct, format)}
      control={<Toggle label={PRICES_TITLE} isOn={keepsUp} onChange={setKeepsUp} />}
    >
      <FigureRows form={form} review={review} />
    </ReviewCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.mid, paddingBottom: SPACE.xs },
  top: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: { flex: 1, minWidth: 0, textAlign: 'left' },
  text: { marginTop: 2, marginBottom: SPACE.sm },
  answer: { gap: SPACE.xs, paddingBottom: SPACE.mid },
});
