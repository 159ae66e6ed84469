// The currency symbol: a common one, or a short one of the user's own.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_SYMBOL_LENGTH } from '../../../engine/limits';
import { isCurrencySymbol } from '../../../engine/text';
import AppText from '../../../shared/components/AppText';
import Card from '../../../shared/components/Card';
import Choices from '../../../shared/components/Choices';
import FieldFrame from '../../../shared/components/FieldFrame';
import InputBox from '../../../shared/components/InputBox';
import { SPACE } from '../../../shared/constants/theme';
import { useTypedCommit } from '../../../shared/hooks/useTypedCommit';
import { setProfile } from '../../../store/edits';
import { save } from '../../../store/planStore';
import { useFormat, usePlan } from '../../../store/selectors';

const COMMON = ['$', '€', '£', '¥', '₹', 'CHF', 'kr', 'R$'];
const OPTIONS = COMMON.map((symbol) => ({ value: symbol, label: symbol }));
const OWN_LABEL = 'Your own symbol';

export default function CurrencyCard() {
  const { currency, annualSpending } = usePlan().profile;
  const format = useFormat();
  const [own, setOwn] = useState(COMMON.includes(currency) ? '' : currency);
  const [isChecked, setChecked] = useState(false);

  const symbol = own.trim();
  const isRefused = symbol !== '' && !isCurrencySymbol(symbol);
  const error =
    isChecked && isRefused
      ? `Use up to ${MAX_SYMBOL_LENGTH} letters or signs, and no digits`
      : undefined;

  const typing = useTypedCommit(() => {
    setChecked(true);
    if (isCurrencySymbol(symbol)) save(setProfile({ currency: symbol }));
  });

  function choose(common) {
    typing.cancel();
    setOwn('');
    save(setProfile({ currency: common }));
  }

  return (
    <Card title="Currency symbol">
      <View style={styles.stack}>
        <AppText variant="small" tone="muted">
          {`For display only, as in ${format.money(annualSpending)}.`}
        </AppText>
        <Choices
          label="Common symbols"
          columns={4}
          options={OPTIONS}
          value={currency}
          onChange={choose}
        />
        <FieldFrame label={OWN_LABEL} error={error}>
          <InputBox
            label={OWN_LABEL}
            value={own}
            error={error}
            autoCapitalize="none"
            returnKeyType="done"
            onChangeText={(text) => {
              typing.start();
              setOwn(text);
            }}
            onBlur={typing.finish}
          />
        </FieldFrame>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACE.md - SPACE.xs } });
