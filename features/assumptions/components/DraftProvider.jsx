// Projects the form once per drag step or keystroke. A field with an error counts as saved.
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { leversOf } from '../../../engine/model';
import { project } from '../../../engine/projection';
import { usePlan } from '../../../store/selectors';
import { DraftContext } from '../hooks/useDraft';

export default function DraftProvider({ form, children }) {
  const plan = usePlan();
  const texts = useWatch({ control: form.methods.control });

  const draft = useMemo(() => {
    const { retirementSpending = leversOf(plan).spending, ...values } = form.readAll(texts).values;
    const assumptions = { ...plan.assumptions, ...values };
    if (retirementSpending !== leversOf(plan).spending)
      assumptions.retirementSpending = retirementSpending;
    return { assumptions, projection: project({ ...plan, assumptions }) };
  }, [form, plan, texts]);

  return <DraftContext value={draft}>{children}</DraftContext>;
}
