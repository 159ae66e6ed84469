import { expect } from '@playwright/test';
import { acceptance } from '../testing/journeys/acceptance';
import { checkIns } from '../testing/journeys/checkIns';
import { compare } from '../testing/journeys/compare';
import { lives } from '../testing/journeys/lives';
import { odds } from '../testing/journeys/odds';
import { timeline } from '../testing/journeys/timeline';
import { typing } from '../testing/journeys/typing';
import { upgrades } from '../testing/journeys/upgrades';
import { test } from './browserUser';

const JOURNEYS = { acceptance, timeline, typing, lives, odds, compare, checkIns, upgrades };

for (const [title, journeys] of Object.entries(JOURNEYS)) {
  test.describe(title, () => {
    for (const [name, journey] of Object.entries(journeys)) {
      test(name, ({ user }) => journey(user, expect));
    }
  });
}
