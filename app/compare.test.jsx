import { compare } from '@/testing/journeys/compare';
import { runJourneys } from '@/testing/phoneUser';

runJourneys(compare);
