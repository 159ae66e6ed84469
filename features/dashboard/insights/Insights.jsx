// The cards below the dial. They do no work while it moves.
import { memo } from 'react';
import LinkCard from '@/shared/components/cards/LinkCard';
import { usePlanStore } from '@/store/planStore';
import { selectSaved } from '@/store/selectors';
import OddsCard from '../odds/OddsCard';
import Disclaimer from '../outlook/Disclaimer';
import ChangesCard from './ChangesCard';
import LockCard from './LockCard';
import RunOutCard from './RunOutCard';

const BREAKDOWN = "Year by year, and how it's worked out";

function Insights({ onTry }) {
  const isReached = usePlanStore((state) => selectSaved(state).isReached);
  return (
    <>
      <RunOutCard />
      {isReached && <LinkCard label="Have you stopped working? Say so in Profile" to="Profile" />}
      <LockCard />
      <ChangesCard onTry={onTry} />
      <OddsCard />
      <LinkCard label={BREAKDOWN} to="Breakdown" />
      <Disclaimer />
    </>
  );
}

export default memo(Insights);
