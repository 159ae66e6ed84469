// Compare plans: keep the present plan under a name, see the kept ones side by side, and use one.
import { randomUUID } from 'expo-crypto';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState } from 'react';
import { isInUse } from '@/engine';
import ActionButton from '@/shared/components/buttons/ActionButton';
import AddAccountPrompt from '@/shared/components/cards/AddAccountPrompt';
import NoteCard from '@/shared/components/cards/NoteCard';
import Prompt from '@/shared/components/cards/Prompt';
import InnerPage from '@/shared/components/layout/InnerPage';
import Caption from '@/shared/components/text/Caption';
import { quotedName } from '@/shared/constants/wording';
import { tellSuccess } from '@/shared/services/messages';
import { ask } from '@/shared/services/questions';
import { inOneEdit, setEventCounted } from '@/store/edits';
import { adoptPlan, keepPlan, removePlan, renamePlan, setCountedIn } from '@/store/keptEdits';
import { save, usePlanStore } from '@/store/planStore';
import { useHasPreview, useHasSavings, usePlan, useToday } from '@/store/selectors';
import Comparison from '../components/Comparison';
import NameSheet from '../components/NameSheet';
import { columnsOf } from '../services/columns';

const TITLE = 'Put your plans side by side';

const askToKeep = ({ name }) =>
  ask({
    icon: Bookmark,
    tone: 'accent',
    title: 'Keep your present plan first?',
    text: `${quotedName(name)} will replace your assumptions, your extra saving and which events count. If you keep them, you can come back to them.`,
    cancelLabel: "Don't keep it",
    confirmLabel: 'Keep it',
  });

const askToDelete = ({ name }) =>
  ask({
    icon: Trash,
    title: `Delete ${quotedName(name)}?`,
    text: 'It leaves this comparison. Your accounts, events and present assumptions stay as they are.',
    confirmLabel: 'Delete',
  });

/** A switch changes its own column: the kept plan, and the present plan too if it is in use. */
const switchEdit = ({ id, isPresent }, eventId, isOn) =>
  inOneEdit(
    setCountedIn(id, eventId, isOn),
    ...(isPresent ? [setEventCounted(eventId, isOn)] : []),
  );

export default function CompareScreen() {
  const plan = usePlan();
  const today = useToday();
  const hasSavings = useHasSavings();
  const plans = usePlanStore((state) => state.plans);
  /** The `kept` plan to rename; or else the `id` for a new one, and any plan to use `next`. */
  const [sheet, setSheet] = useState(null);
  // A switch can make two plans alike. Its row and its column then stay, so that it can be switched back.
  const [switchedIds, setSwitchedIds] = useState([]);
  const [presentId, setPresentId] = useState(undefined);
  const columns = useMemo(
    () => (plans.length > 0 ? columnsOf({ plan, plans, today }, presentId) : []),
    [plan, plans, today, presentId],
  );

  async function adopt({ id, name }) {
    if (!(await save(adoptPlan(id)))) return;
    setPresentId(id);
    tellSuccess(`You're now using ${quotedName(name)}`);
  }

  const actions = {
    onEdit: (id) => setSheet({ kept: plans.find((kept) => kept.id === id) }),
    onSwitch(column, eventId, isOn) {
      setSwitchedIds((ids) => [...ids, eventId]);
      setPresentId(columns.find(({ isPresent }) => isPresent).id);
      save(switchEdit(column, eventId, isOn));
    },
    async onUse(column) {
      const wouldBeLost = !column.needsDate && !plans.some((kept) => isInUse(kept, plan));
      const keepsIt = wouldBeLost && (await askToKeep(column));
      if (keepsIt) setSheet({ id: randomUUID(), next: column });
      else if (keepsIt === false) adopt(column);
    },
  };

  async function saveName({ name, replacedId: id = sheet.id }) {
    if (sheet.kept) return save(renamePlan(sheet.kept.id, name));
    const isSaved = await save(keepPlan(id, name));
    if (isSaved) setPresentId(id);
    return isSaved;
  }

  async function deleteKept() {
    setSheet(null);
    if (await askToDelete(sheet.kept)) save(removePlan(sheet.kept.id));
  }

  const keepButton = (
    <ActionButton label="Keep this plan" onPress={() => setSheet({ id: randomUUID() })} />
  );
  return (
    <InnerPage
      title="Compare plans"
      omitsPreview={useHasPreview()}
      footer={columns.length > 0 && keepButton}
    >
      {columns.length === 1 && (
        <NoteCard
          icon={Columns3}
          title="Now try another"
          text="Change an assumption or add an event, then come back to see the two side by side."
          action={{ label: 'Open Assumptions', to: 'Assumptions' }}
        />
      )}
      {columns.some(({ needsDate }) => needsDate) && (
        <NoteCard
          icon={CalendarRange}
          title="A one-off's month has gone by"
          text="A kept plan still counts on it. Give it a new date to compare that plan."
          action={{ label: 'Open Events', to: 'Events' }}
        />
      )}
      {columns.length > 0 ? (
        <>
          <Comparison {...{ columns, switchedIds, actions }} />
          <Caption center>Your plans share your accounts, loans and history.</Caption>
        </>
      ) : hasSavings ? (
        <Prompt
          isCentred
          icon={Columns3}
          title={TITLE}
          text="Keep the plan that you have now. Then try another, such as going part-time or spending less, and compare the two here."
        >
          {keepButton}
        </Prompt>
      ) : (
        <AddAccountPrompt
          icon={Columns3}
          title={TITLE}
          text="Add an account first. Then you can keep up to three plans and compare them."
        />
      )}
      {sheet && (
        <NameSheet
          plans={plans}
          kept={sheet.kept}
          nextId={sheet.next?.id}
          onSave={saveName}
          onSaved={() => {
            setSheet(null);
            if (sheet.next) adopt(sheet.next);
          }}
          onDelete={deleteKept}
          onClose={() => setSheet(null)}
        />
      )}
    </InnerPage>
  );
}
