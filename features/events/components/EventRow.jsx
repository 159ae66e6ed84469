// One event: what it is, how far it moves the date, and a switch to try the plan without it.
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { kindOf } from '@/engine';
import Toggle from '@/shared/components/buttons/Toggle';
import Touchable from '@/shared/components/buttons/Touchable';
import Card from '@/shared/components/cards/Card';
import IconDisc from '@/shared/components/cards/IconDisc';
import AppText from '@/shared/components/text/AppText';
import Caption from '@/shared/components/text/Caption';
import { SPACE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import { setEventCounted } from '@/store/edits';
import { save } from '@/store/planStore';
import { useSavedPlan } from '@/store/selectors';
import { choiceOf } from '../services/eventChoices';
import { effectOf } from '../services/eventEffect';
import { summaryOf } from '../services/eventWords';

const MIN_WIDTH_FOR_ICON = 290;

function EventRow({ event, onOpen }) {
  const { cardWidth, textScale, isCramped } = useLook();
  const { plan, projection: saved, today, format } = useSavedPlan();
  const summary = summaryOf(event, plan.profile, format);
  const { text, spoken, tone, note, warning, isLong } = useMemo(
    () => effectOf(event, plan, saved, today, format),
    [event, format, plan, saved, today],
  );
  const isBelow = isLong || isCramped;
  const effect = text !== '' && (
    <AppText variant="label" tone={tone}>
      {text}
    </AppText>
  );

  return (
    <Card testID={`event-${event.name}`} style={styles.card}>
      <Touchable
        label={[event.name, summary, spoken ?? text, note, warning].filter(Boolean).join(', ')}
        onPress={() => onOpen(event)}
        style={styles.opener}
      >
        {cardWidth / textScale >= MIN_WIDTH_FOR_ICON && (
          <IconDisc icon={choiceOf(event).icon} tone={event.isCounted ? 'accent' : 'muted'} />
        )}
        <View style={styles.words}>
          <AppText variant="strong" style={styles.name}>
            {event.name}
          </AppText>
          <Caption>{note ? `${summary}\n${note}` : summary}</Caption>
          <Caption tone="caution">{warning}</Caption>
          {isBelow && effect}
        </View>
        {!isBelow && effect}
      </Touchable>
      {/* A loan counts in every plan. One that an older release left off can still be switched on. */}
      {!(kindOf(event).isLoan && event.isCounted) && (
        <Toggle
          label={`Count ${event.name}`}
          isOn={event.isCounted}
          onChange={(isOn) => save(setEventCounted(event.id, isOn))}
        />
      )}
    </Card>
  );
}

export default memo(EventRow);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.mid,
    paddingHorizontal: SPACE.mid,
  },
  opener: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm + 2 },
  words: { flex: 1, minWidth: 0 },
  name: { textAlign: 'left' },
});
