// Will it last? The shares, worst starts and ages are those of `testing/cases/lives.json`.
import { lifeNamed } from '../lives';
import { savedLife } from '../savedLives';

async function openOdds(user, name) {
  await user.launch(savedLife(lifeNamed(name)));
  await user.open('Will it last?');
  await user.tap('In past markets');
}

export const odds = {
  async 'the known scenario lasts in 1,702 starts, and its own month stays a stop'(user) {
    await openOdds(user, 'known');
    await user.reads('stop', 'If you stop in March 2048, at 51');
    await user.reads('tested', /^with a projected \$1,00\d,\d{3}$/);
    await user.reads('lasted', '93%');
    await user.reads('worst', 'From the worst start, January 1966, the money ran out at 77.');
    await user.reads('start-years', /^127 of 1,829 starts ran out, in /);
    await user.sees(/^This is US history, and no promise\..* you assume 3\.9%\.$/);
    await user.sees(/Robert Shiller/);

    await user.tap('Stop earlier');
    await user.reads('stop', 'If you stop in January 2048, at 51');
    await user.tap('Stop later');
    await user.reads('lasted', '93%');
    await user.tap('Stop later');
    await user.reads('stop', 'If you stop in January 2049, at 52');
  },

  async 'the rate that makes it 95% is tried, dropped, and then saved'(user, expect) {
    const savedRate = async () => (await user.stored()).assumptions.withdrawalRatePct;
    await openOdds(user, 'known');
    await user.tap(/^Plan to withdraw 3\.9% a year/);
    await user.sees('Preview, not saved yet');
    await user.reads('trial', /target is \$1,025,642 and your date moves from March 2048 to /);
    await user.reads('lasted', /^9[5-9]%$/);
    await user.tap('Reset');
    await user.reads('lasted', '93%');
    expect(await savedRate()).toBe(4);

    await user.tap(/^Plan to withdraw/);
    await user.tap('Apply');
    await user.lacks('Preview, not saved yet');
    expect(await savedRate()).toBe(3.9);
    await user.tap('Back');
    await user.reads('odds', /^9[5-9]%$/);
  },

  async 'a couple tries 51, and then the first month that is safe'(user) {
    await openOdds(user, '46');
    await user.reads('lasted', '80%');
    await user.tap('Stop earlier');
    await user.tap('Stop earlier');
    await user.reads('stop', 'If you stop in January 2032, at 51');
    await user.reads('lasted', '26%');
    await user.reads(
      'worst',
      'From the worst start, September 1929, you fell short at 53 and had to wait for a locked account to open. Later your savings ran out altogether.',
    );
    await user.tap(/^Stop \d.* later: /);
    await user.reads('lasted', /^(9[5-9]|100)%$/);
    await user.sees('To stay at 95% or more');
  },

  async 'someone who can stop now never runs out'(user) {
    await openOdds(user, '58');
    await user.reads('stop', 'If you stop now, at 58');
    await user.reads('lasted', '100%');
    await user.reads('worst', /never ran out/);
    await user.reads('start-years', 'None. All 1,829 starts lasted.');
  },

  async 'the withdrawal rate shows the share that lasted, typed or dragged'(user) {
    await user.launchOn('Assumptions', savedLife(lifeNamed('a pension from 67')));
    await user.reads('lasted-withdrawalRatePct', /^91% lasted.*no promise/s);
    await user.type('Withdrawal rate', '3.5');
    await user.reads('lasted-withdrawalRatePct', /^97% lasted/);
    await user.enter('Withdrawal rate', '8');
    const lift = await user.holdSlider('Withdrawal rate', 0.75, 0.25);
    await lift();
    await user.reads('lasted-withdrawalRatePct', /^91% lasted/);
  },

  async 'the stock share changes the odds, and not the date'(user, expect) {
    await openOdds(user, 'known');
    await user.tap('75% stocks, 25% bonds');
    await user.enter('Stock share', '20');
    await user.reads('pinned-result', /March 2048/);
    await user.reads('lasted-stockSharePct', /^[1-8]\d% lasted/);
    await user.open('Will it last?');
    await user.tap('In past markets');
    await user.sees('20% stocks, 80% bonds');
    expect((await user.stored()).assumptions.stockSharePct).toBe(20);
  },
};
