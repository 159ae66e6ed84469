// When an event starts and ends, in its owner's ages.
import { useWatch } from 'react-hook-form';
import { dayOfMonthIndex, kindOf, workOf } from '@/engine';
import ChoiceField from '@/shared/forms/fields/ChoiceField';
import EntryField from '@/shared/forms/fields/EntryField';
import FieldFrame from '@/shared/forms/fields/FieldFrame';
import QuestionField from '@/shared/forms/fields/QuestionField';
import { goesByPartner, ownerMonthText } from '@/shared/utils/owners';
import { longMonth } from '@/shared/utils/timeFormat';
import { usePlan } from '@/store/selectors';
import { endingOf } from '../services/eventForm';

/** A choice of when, over the field that it calls for. `labels` has each choice's, or false to leave it out. */
function Timing({ form, name, value, labels, children }) {
  const options = Object.entries(labels)
    .filter(([, label]) => label)
    .map(([one, label]) => ({ value: one, label }));
  return (
    <FieldFrame label={form.rules[name].label}>
      <ChoiceField segmented form={form} name={name} value={value} options={options} />
      {children}
    </FieldFrame>
  );
}

const YES_OR_NO = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No, on top' },
];

const TAKE_HOME_HELP = {
  true: 'It pays for what you spend and save now, so your plan counts it from your date.',
  false: 'Until your date, your plan saves all of it, on top of your contributions.',
};

function yearsHelp(years, { stoppedOn }) {
  if (!stoppedOn) return 'Counted from your date, so it moves when that does';
  const end = years && longMonth(dayOfMonthIndex(stoppedOn, Math.round(years * 12)));
  return `Counted from when you stopped${end ? `, so until ${end}` : ''}`;
}

export default function TimingFields({ form, event }) {
  const { profile } = usePlan();
  const { rules } = form;
  const texts = useWatch({ control: form.methods.control });
  const isPartners = goesByPartner(texts, profile);
  const { needsWork, pausesSaving } = kindOf(event);
  const { starts } = texts;
  const ends = endingOf(texts);

  function ageHelp(age) {
    if (!age) return null;
    const month = ownerMonthText(texts, profile, age);
    return isPartners ? `Your partner is that age in ${month}` : month;
  }
  const ageField = (name, hidesLabel) => (
    <EntryField
      form={form}
      name={name}
      placeholder={isPartners ? "Your partner's age" : 'Your age'}
      help={ageHelp}
      hidesLabel={hidesLabel}
    />
  );
  const onStopping = profile.stoppedOn ? 'When I stopped' : 'When I stop';

  return (
    <>
      {/* Pay from an age would be saved on top of full-time pay, so it always starts on stopping. */}
      {rules.starts && !workOf(event) && (
        <Timing
          form={form}
          name="starts"
          value={starts}
          labels={{ now: 'Now', age: 'At an age', stop: !needsWork && onStopping }}
        >
          {starts === 'age' && ageField('fromAge', true)}
        </Timing>
      )}
      {!rules.starts && ageField('fromAge')}
      {rules.isTakeHome?.isAsked(texts) && (
        <QuestionField
          segmented
          form={form}
          name="isTakeHome"
          options={YES_OR_NO}
          help={TAKE_HOME_HELP[texts.isTakeHome]}
        />
      )}
      {rules.ends && (
        <Timing
          form={form}
          name="ends"
          value={ends}
          labels={{
            never: needsWork && !pausesSaving ? onStopping : 'Never',
            age: 'At an age',
            years: starts === 'stop' && 'After some years',
          }}
        >
          {ends === 'age' && ageField('untilAge', true)}
          {ends === 'years' && (
            <EntryField form={form} name="forYears" help={(years) => yearsHelp(years, profile)} />
          )}
        </Timing>
      )}
    </>
  );
}
