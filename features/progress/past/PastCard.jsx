// The ways to bring in earlier months, and to take the history out.
import { useNavigation } from '@react-navigation/native';
import ActionButton from '@/shared/components/buttons/ActionButton';
import Card from '@/shared/components/cards/Card';
import Stack from '@/shared/components/layout/Stack';
import { SPACE } from '@/shared/constants/theme';
import { useOneAtATime } from '@/shared/hooks/useOneAtATime';
import { keepFile } from '@/shared/services/keepFile';
import { dismissProblem, tellProblem } from '@/shared/services/messages';
import { readPickedFile } from '@/shared/services/readPickedFile';
import { usePlanStore } from '@/store/planStore';
import { selectFormat } from '@/store/selectors';
import { historyText, readTable } from './historyFile';
import { refusalWords } from './importWords';

const CSV = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text', noun: 'history' };

async function importHistory(navigation) {
  // The last file's refusal would read as this one's.
  dismissProblem();
  const state = usePlanStore.getState();
  const context = { today: state.today, symbol: state.plan.profile.currency };
  const table = await readPickedFile((file) => readTable(file, context)).catch((error) => {
    tellProblem(...refusalWords(error, selectFormat(state)));
  });
  if (table && navigation.isFocused()) navigation.navigate('Import', { table });
}

async function exportHistory() {
  dismissProblem();
  const { history, today } = usePlanStore.getState();
  await keepFile(historyText(history), `fire-calculator-history-${today}.csv`, CSV).catch(() =>
    tellProblem("Couldn't export your history", 'Please try again.'),
  );
}

export default function PastCard({ hasHistory }) {
  const navigation = useNavigation();
  const onImport = useOneAtATime(() => importHistory(navigation));
  const onExport = useOneAtATime(exportHistory);
  return (
    <Card
      title="Earlier months"
      text="Type in a past total, or bring your spreadsheet as a CSV file of dates and totals."
    >
      <Stack gap={SPACE.sm}>
        <ActionButton
          label="Add or correct a month"
          kind="secondary"
          to={['MonthEdit', { day: null }]}
        />
        <ActionButton label="Import history" kind="secondary" onPress={onImport} />
        {hasHistory && <ActionButton label="Export history" kind="secondary" onPress={onExport} />}
      </Stack>
    </Card>
  );
}
