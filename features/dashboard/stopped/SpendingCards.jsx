// The cards below the dial, for someone who has stopped working.
import { memo } from 'react';
import LinkCard from '@/shared/components/cards/LinkCard';
import Caption from '@/shared/components/text/Caption';
import { workSentence } from '@/shared/utils/dateMeaning';
import { useSavedPlan } from '@/store/selectors';
import OddsCard from '../odds/OddsCard';
import Disclaimer from '../outlook/Disclaimer';

function SpendingCards() {
  const { projection } = useSavedPlan();
  return (
    <>
      <Caption center>{workSentence(projection, 0)}</Caption>
      <OddsCard />
      <LinkCard label="Your money, year by year" to={['Odds', { view: 'assumed' }]} />
      <LinkCard label="How it's worked out" to="Breakdown" />
      <Disclaimer />
    </>
  );
}

export default memo(SpendingCards);
