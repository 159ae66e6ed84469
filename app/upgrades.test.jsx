import { upgrades } from '@/testing/journeys/upgrades';
import { runJourneys } from '@/testing/phoneUser';

describe('upgrades', () => runJourneys(upgrades));
