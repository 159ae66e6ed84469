// Coast, Halfway and Full.
import Clock from 'lucide-react-native/icons/clock';
import { ScrollView, StyleSheet } from 'react-native';
import { MILESTONE_KINDS } from '@/engine/milestones';
import ActionButton from '@/shared/components/buttons/ActionButton';
import NoteCard from '@/shared/components/cards/NoteCard';
import Prompt from '@/shared/components/cards/Prompt';
import Page from '@/shared/components/layout/Page';
import PageHeader from '@/shared/components/layout/PageHeader';
import { useScrollProps } from '@/shared/components/layout/useScrollProps';
import { SPACE } from '@/shared/constants/theme';
import { BALANCES_REASON } from '@/shared/constants/wording';
import { useBalancesNotice, useSavedPlanNote } from '@/store/notices';
import { usePlanStore } from '@/store/planStore';
import { selectHasSavings } from '@/store/selectors';
import MilestoneCard from '../components/MilestoneCard';

export default function MilestonesScreen({ navigation }) {
  const hasSavings = usePlanStore(selectHasSavings);
  const notice = useBalancesNotice();

  return (
    <Page>
      <PageHeader title="Milestones" note={useSavedPlanNote()} />
      <ScrollView tabIndex={0} {...useScrollProps({ hasBar: true })}>
        {!hasSavings && (
          <Prompt
            title="See when you get there"
            text="Add an account with what you have saved, and each milestone gets its date."
            style={styles.prompt}
          >
            <ActionButton
              label="Add account"
              onPress={() => navigation.navigate('AccountEdit', { id: null })}
            />
          </Prompt>
        )}
        {notice && (
          <NoteCard
            icon={Clock}
            tone="caution"
            title={notice}
            text={BALANCES_REASON}
            action={{ label: 'Update balances', onPress: () => navigation.navigate('Balances') }}
          />
        )}
        {MILESTONE_KINDS.map((kind) => (
          <MilestoneCard key={kind} kind={kind} />
        ))}
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({ prompt: { paddingBottom: SPACE.lg } });
