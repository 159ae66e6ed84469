import { acceptance } from '@/testing/journeys/acceptance';
import { runJourneys } from '@/testing/phoneUser';

describe('acceptance', () => runJourneys(acceptance));
