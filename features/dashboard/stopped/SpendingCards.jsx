// The cards below the dial, for someone who has stopped working.
import { memo } from 'react';
import LinkCard from '@/shared/components/cards/LinkCard';
import Caption from '@/shared/components/text/Caption';
import { SHORT_DISCLAIMER } from '@/shared/constants/wording';
import OddsCard from '../odds/OddsCard';

function SpendingCards() {
  return (
    <>
      <OddsCard />
      <LinkCard label="Your money, year by year" to={['Odds', { view: 'assumed' }]} />
      <LinkCard label="How it's worked out" to="Breakdown" />
      <Caption center>{SHORT_DISCLAIMER}</Caption>
    </>
  );
}

export default memo(SpendingCards);
