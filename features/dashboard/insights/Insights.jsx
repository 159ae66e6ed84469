// The cards below the dial. They do no work while it moves.
import { memo } from 'react';
import LinkCard from '@/shared/components/cards/LinkCard';
import Caption from '@/shared/components/text/Caption';
import { SHORT_DISCLAIMER } from '@/shared/constants/wording';
import { useFirstFrameDone } from '@/shared/hooks/useFirstFrameDone';
import OddsCard from '../odds/OddsCard';
import GoalAgeCard from './GoalAgeCard';
import LockCard from './LockCard';
import MoversCard from './MoversCard';
import RunOutCard from './RunOutCard';

const BREAKDOWN = "Year by year, and how it's worked out";

function Insights({ onTry }) {
  if (!useFirstFrameDone()) return null;

  return (
    <>
      <RunOutCard />
      <LockCard />
      <OddsCard />
      <MoversCard onTry={onTry} />
      <GoalAgeCard onTry={onTry} />
      <LinkCard label={BREAKDOWN} to="Breakdown" />
      <Caption center>{SHORT_DISCLAIMER}</Caption>
    </>
  );
}

export default memo(Insights);
