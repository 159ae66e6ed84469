// The currency symbol: a common one, or a short one of the user's own.
import { useMemo } from 'react';
import LinkButton from '@/shared/components/buttons/LinkButton';
import Card from '@/shared/components/cards/Card';
import Stack from '@/shared/components/layout/Stack';
import { SPACE } from '@/shared/constants/theme';
import Choices from '@/shared/forms/fields/Choices';
import FieldFrame from '@/shared/forms/fields/FieldFrame';
import InputBox from '@/shared/forms/fields/InputBox';
import { useEntryField } from '@/shared/forms/fields/useEntryField';
import { symbolRule } from '@/shared/forms/rules/entryRules';
import { useEntryForm } from '@/shared/forms/useEntryForm';
import { UNSAVED, useSavedField } from '@/shared/forms/useSavedField';
import { setProfile } from '@/store/edits';
import { save } from '@/store/planStore';
import { useFormat, usePlan } from '@/store/selectors';

const COMMON = ['$', '€', '£', '¥', '₹', 'CHF', 'kr', 'R$'];
const OPTIONS = COMMON.map((symbol) => ({ value: symbol, label: symbol }));
const RULES = { own: symbolRule('Your own symbol') };

// The field is empty while a common symbol is in use. Leaving it so saves nothing, and is no failure.
const saveSymbol = async (currency) => currency === '' || save(setProfile({ currency }));

export default function CurrencyCard() {
  const { currency, annualSpending } = usePlan().profile;
  const format = useFormat();
  const saved = useMemo(() => ({ own: COMMON.includes(currency) ? '' : currency }), [currency]);
  const form = useEntryForm(RULES, saved);
  const own = useSavedField(form, 'own', saveSymbol);
  const { inputProps, error } = useEntryField(form, 'own', own);
  const text = `It only changes how amounts look, as in ${format.money(annualSpending)}.`;

  return (
    <Card title="Currency symbol" text={text}>
      <Stack gap={SPACE.mid}>
        <Choices
          label="Common symbols"
          columns={4}
          options={OPTIONS}
          value={currency}
          onChange={(common) => own.set('', common)}
        />
        <FieldFrame label={inputProps.label} error={error ?? (own.retry ? UNSAVED : undefined)}>
          <InputBox {...inputProps} autoCapitalize="none" />
        </FieldFrame>
        {own.retry && <LinkButton title="Try again" onPress={own.retry} />}
      </Stack>
    </Card>
  );
}
