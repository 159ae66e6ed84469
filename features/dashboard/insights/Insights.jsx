// The cards below the dial. They do no work while it moves.
import { memo } from 'react';
import LinkCard from '@/shared/components/cards/LinkCard';
import Caption from '@/shared/components/text/Caption';
import { SHORT_DISCLAIMER } from '@/shared/constants/wording';
import OddsCard from '../odds/OddsCard';
import ChangesCard from './ChangesCard';
import LockCard from './LockCard';
import RunOutCard from './RunOutCard';

const BREAKDOWN = "Year by year, and how it's worked out";

function Insights({ onTry }) {
  return (
    <>
      <RunOutCard />
      <LockCard />
      <ChangesCard onTry={onTry} />
      <OddsCard />
      <LinkCard label={BREAKDOWN} to="Breakdown" />
      <Caption center>{SHORT_DISCLAIMER}</Caption>
    </>
  );
}

export default memo(Insights);
