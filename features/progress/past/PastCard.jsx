// The ways to bring in earlier months, and to take the history out.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import ActionButton from '@/shared/components/buttons/ActionButton';
import Card from '@/shared/components/cards/Card';
import Stack from '@/shared/components/layout/Stack';
import Caption from '@/shared/components/text/Caption';
import { SPACE } from '@/shared/constants/theme';
import { useOneAtATime } from '@/shared/hooks/useOneAtATime';
import { FOLDER_ADVICE, keepFile } from '@/shared/services/keepFile';
import { dismissProblem, tellProblem } from '@/shared/services/messages';
import { readPickedFile } from '@/shared/services/readPickedFile';
import { shareFile } from '@/shared/services/shareFile';
import { afterFrame } from '@/shared/utils/afterFrame';
import { usePlanStore } from '@/store/planStore';
import { selectFormat } from '@/store/selectors';
import { historyText, readTable } from './historyFile';
import { refusalWords } from './importWords';

const CSV = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text', noun: 'history' };

async function importHistory(navigation, setReading) {
  // The last file's refusal would read as this one's.
  dismissProblem();
  const state = usePlanStore.getState();
  const context = { today: state.today, symbol: state.plan.profile.currency };
  async function read(file) {
    setReading(true);
    await new Promise((resolve) => afterFrame(resolve));
    return readTable(file, context);
  }
  const table = await readPickedFile(read).catch((error) => {
    tellProblem(...refusalWords(error, selectFormat(state)));
  });
  setReading(false);
  if (table && navigation.isFocused()) navigation.navigate('Import', { table });
}

async function exportHistory(deliver) {
  dismissProblem();
  const { history, today } = usePlanStore.getState();
  await deliver(historyText(history), `fire-calculator-history-${today}.csv`, CSV).catch(() =>
    tellProblem("Couldn't export your history", 'Please try again.'),
  );
}

export default function PastCard({ hasHistory }) {
  const navigation = useNavigation();
  const [isReading, setReading] = useState(false);
  const onImport = useOneAtATime(() => importHistory(navigation, setReading));
  const onExport = useOneAtATime(() => exportHistory(keepFile));
  const onShare = useOneAtATime(() => exportHistory(shareFile));
  return (
    <Card
      title="Earlier months"
      text="Type in a past total, or bring your spreadsheet as a CSV file, of totals or of each account's balances."
    >
      <Stack gap={SPACE.sm}>
        <ActionButton
          label="Add or correct a month"
          kind="secondary"
          to={['MonthEdit', { day: null }]}
        />
        <ActionButton
          label={isReading ? 'Reading your file…' : 'Import history'}
          kind="secondary"
          onPress={onImport}
        />
        {hasHistory && <ActionButton label="Export history" kind="secondary" onPress={onExport} />}
        {hasHistory && FOLDER_ADVICE && (
          <>
            <Caption>{FOLDER_ADVICE}</Caption>
            <ActionButton label="Share history" kind="secondary" onPress={onShare} />
          </>
        )}
      </Stack>
    </Card>
  );
}
