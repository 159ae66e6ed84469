// The cards below the dial, for someone who has stopped working.
import { memo } from 'react';
import LinkCard from '@/shared/components/cards/LinkCard';
import OddsCard from '../odds/OddsCard';
import Disclaimer from '../outlook/Disclaimer';

function SpendingCards() {
  return (
    <>
      <OddsCard />
      <LinkCard label="Your money, year by year" to={['Odds', { view: 'assumed' }]} />
      <LinkCard label="How it's worked out" to="Breakdown" />
      <Disclaimer />
    </>
  );
}

export default memo(SpendingCards);
