import { checkIns } from '@/testing/journeys/checkIns';
import { runJourneys } from '@/testing/phoneUser';

// Two years of taps.
jest.setTimeout(180000);

runJourneys(checkIns);
