import { createPoster, getTimeHoursAgo } from '../../__tests__/support/rewards.js';
import { PET_FORMS } from '../../domain/rewards/pet.js';
import { test } from '../support/fixtures.js';

const FED_HOURS_AGO_BY_MOOD = { Happy: 1, Content: 24, Hungry: 96, Asleep: 240 };

test('Pet', async ({ app, page, server }) => {
  test.slow();
  const session = await server.registerMember();
  const post = createPoster(server, session);
  await post('/dev/coins', { amount: 200 });
  await app.open('/pet', { session });

  /** Reconnecting makes the app fetch the pet again. */
  async function changePet(changes, expectedText) {
    await post('/dev/pet', changes);
    await app.setIsOnline(false);
    await app.setIsOnline(true);
    await app.waitForText(expectedText);
  }

  await app.waitForText('Album');
  for (const [index, { id, minPoints }] of PET_FORMS.entries()) {
    const growth = Math.min(minPoints, 100);
    await changePet({ growth, friendship: minPoints - growth, lastFedAt: getTimeHoursAgo(1) }, `${index + 1} / 8`);
    await app.capture(`pet/form-${id}`);
  }
  for (const [stage, growth] of Object.entries({ egg: 60, hatched: 100 })) {
    for (const [mood, hourCount] of Object.entries(FED_HOURS_AGO_BY_MOOD)) {
      await changePet({ growth, friendship: 0, lastFedAt: getTimeHoursAgo(hourCount) }, new RegExp(`^${mood}$`));
      await app.capture(`pet/${stage}-${mood.toLowerCase()}`);
    }
  }

  await changePet({ growth: 60 }, 'Growth 60 / 100');
  for (const [buttonName, itemName, expectedText, sceneName] of [
    ['Feed', /^Millet/, 'Yum!', 'eating'],
    ['Toys', /^Spinning top/, 'Wheee!', 'playing'],
    ['Feed', /^Bubble tea/, 'Jiji has hatched!', 'hatching'],
  ]) {
    await app.pressButton(buttonName);
    if (sceneName !== 'hatching') await app.capture(`pet/${sceneName}-sheet`);
    await app.pressButton(itemName);
    await app.waitForText(expectedText);
    await app.capture(`pet/${sceneName}`);
  }
  await page.getByText('Crown').scrollIntoViewIfNeeded();
  await app.capture('pet/album');
});
