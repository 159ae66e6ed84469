// The date, the age and the countdown. Its height never changes, so the dial stays under the finger.
import { StyleSheet, View } from 'react-native';
import { calendarDifference } from '../../../engine/calendar';
import Figure from '../../../shared/components/Figure';
import { SPACE } from '../../../shared/constants/theme';
import { useLook } from '../../../shared/hooks/useLook';
import { ageAt, countdownText, resultTitle, spoken } from '../../../shared/utils/timeFormat';
import { usePlanStore } from '../../../store/planStore';

function detailsOf(projection) {
  const { fiMonthIndex, fiDate, today } = projection;
  if (fiDate === null) return ['Not on this plan', 'try the dial'];
  const left = countdownText(calendarDifference(today, fiDate));
  return [
    `Age ${ageAt(projection, fiMonthIndex)}`,
    fiMonthIndex > 0 ? `in ${left}` : `${left} to go`,
  ];
}

export default function Headline({ select }) {
  const { pageWidth, isCramped } = useLook();
  const projection = usePlanStore(select);
  const title = resultTitle(projection);
  const [age, countdown] = detailsOf(projection);
  const share = (part) => pageWidth * (isCramped ? 1 : part);

  return (
    <View accessible role="status" aria-label={spoken(`${title}. ${age}, ${countdown}`)}>
      <Figure testID="fi-date" variant="hero" width={pageWidth} center>
        {title}
      </Figure>
      <View style={[styles.below, !isCramped && styles.row]}>
        <Figure testID="fi-age" tone="accent" width={share(0.42)}>
          {age}
        </Figure>
        {!isCramped && (
          <Figure variant="body" tone="muted">
            ·
          </Figure>
        )}
        <Figure testID="countdown" variant="body" tone="muted" width={share(0.58)}>
          {countdown}
        </Figure>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  below: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', gap: SPACE.xs + 1 },
});
