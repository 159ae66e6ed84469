import { timeline } from '@/testing/journeys/timeline';
import { runJourneys } from '@/testing/phoneUser';

runJourneys(timeline);
