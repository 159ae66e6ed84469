import { expect } from '@playwright/test';
import { acceptance } from '../testing/journeys/acceptance';
import { lives } from '../testing/journeys/lives';
import { odds } from '../testing/journeys/odds';
import { timeline } from '../testing/journeys/timeline';
import { typing } from '../testing/journeys/typing';
import { test } from './browserUser';

for (const [title, journeys] of Object.entries({ acceptance, timeline, typing, lives, odds })) {
  test.describe(title, () => {
    for (const [name, journey] of Object.entries(journeys)) {
      test(name, ({ user }) => journey(user, expect));
    }
  });
}
