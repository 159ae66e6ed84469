import { odds } from '@/testing/journeys/odds';
import { runJourneys } from '@/testing/phoneUser';

runJourneys(odds);
