import { createSlides, getRateText, renderListeningPlayer } from '../player/renderPlayer';

test.each(['ios', 'android'] as const)('check 5: speed commands on %s', async (platform) => {
  const app = await renderListeningPlayer(createSlides(2, 60), { platform });
  const rateTexts = [getRateText()];

  for (const phrase of ['faster', 'faster', 'faster', 'normal']) {
    await app.say(phrase);
    rateTexts.push(getRateText());
  }

  expect(rateTexts).toEqual(['1×', '1.5×', '2×', '2×', '1×']);
});
