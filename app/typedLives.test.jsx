import { lives } from '@/testing/journeys/lives';
import { runJourneys } from '@/testing/phoneUser';

runJourneys(lives);
