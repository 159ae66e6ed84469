// The currency symbol, backups, the snapshot, the privacy policy, Erase and the disclaimer.
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ActionButton from '@/shared/components/buttons/ActionButton';
import Card from '@/shared/components/cards/Card';
import NoteCard from '@/shared/components/cards/NoteCard';
import Page from '@/shared/components/layout/Page';
import PageHeader from '@/shared/components/layout/PageHeader';
import { SPACE } from '@/shared/constants/theme';
import { DISCLAIMER, PRIVACY_NOTE } from '@/shared/constants/wording';
import SwitchRow from '@/shared/forms/fields/SwitchRow';
import FormScroll from '@/shared/forms/FormScroll';
import { dismissProblem } from '@/shared/services/messages';
import { ask } from '@/shared/services/questions';
import { erase, hideAmounts, usePlanStore } from '@/store/planStore';
import { useHasStopped } from '@/store/selectors';
import BackupCard from '../components/BackupCard';
import CurrencyCard from '../components/CurrencyCard';
import PrivacySheet from '../components/PrivacySheet';
import SnapshotStage from '../components/SnapshotStage';

async function askToErase() {
  const isConfirmed = await ask({
    icon: Trash,
    title: 'Erase all data?',
    text: 'Your whole plan, its history and any plans that you have kept leave this device. You can only get them back from a backup that you have saved.',
    confirmLabel: 'Erase',
  });
  if (isConfirmed) erase();
}

export default function SettingsScreen() {
  const hasStopped = useHasStopped();
  const hidesAmounts = usePlanStore((state) => state.hidesAmounts);
  const [isExporting, setExporting] = useState(false);
  const [isPolicyOpen, setPolicyOpen] = useState(false);

  function startExport() {
    // The last try's failure would read as this one's.
    dismissProblem();
    setExporting(true);
  }

  return (
    <View style={styles.screen}>
      {isExporting && <SnapshotStage onDone={() => setExporting(false)} />}
      <Page>
        <PageHeader title="Settings" />
        <FormScroll hasBar gap={SPACE.sm}>
          <CurrencyCard />
          <Card>
            <SwitchRow
              title="Hide amounts"
              help="On every screen, and on snapshots"
              isOn={hidesAmounts}
              onChange={hideAmounts}
            />
          </Card>
          <BackupCard />
          <Card
            title="Snapshot"
            text={`An image of your Dashboard, with your total and ${hasStopped ? 'spending' : 'target'} on it.`}
          >
            <ActionButton
              label="Export snapshot"
              kind="secondary"
              disabled={isExporting}
              onPress={startExport}
            />
          </Card>
          <NoteCard
            icon={ShieldCheck}
            tone="good"
            title="Your data"
            text={PRIVACY_NOTE}
            action={{ label: 'Privacy policy', onPress: () => setPolicyOpen(true) }}
          />
          <NoteCard icon={GraduationCap} title="Disclaimer" text={DISCLAIMER} />
          <ActionButton
            label="Erase all data"
            kind="warning"
            disabled={isExporting}
            onPress={askToErase}
          />
        </FormScroll>
      </Page>
      {isPolicyOpen && <PrivacySheet onClose={() => setPolicyOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
