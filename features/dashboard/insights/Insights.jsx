// The cards below the dial. They do no work while it moves.
import { memo } from 'react';
import LinkCard from '@/shared/components/cards/LinkCard';
import OddsCard from '../odds/OddsCard';
import Disclaimer from '../outlook/Disclaimer';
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
      <Disclaimer />
    </>
  );
}

export default memo(Insights);
