import { screen } from '@testing-library/react-native';
import { getStoredCaptions, getStoredSlides } from '../show-editor/showEditorDriver';
import { getSlider, openSlideEditor } from './slideEditorDriver';

const getCaptionField = () => screen.getByLabelText('Caption');
const getTagField = () => screen.getByLabelText('Add a tag');
const getStoredTags = (app) => getStoredSlides(app).map(({ tags }) => tags);

const LEAVING_ACTIONS = [
  ['changing slide', (app) => app.press('Next slide')],
  ['Done', (app) => app.press('Done')],
  ['leaving the app', (app) => app.leaveApp()],
];

describe('caption', () => {
  test.each([
    ['a pause', (app) => app.advanceTime(1000)],
    ['blur', (app) => app.fire(getCaptionField(), 'blur')],
    ...LEAVING_ACTIONS,
  ])('%s saves the caption', async (_, action) => {
    const app = await openSlideEditor();
    await app.changeText('Caption', '100% "ours" 🌄');

    await action(app);

    expect(getStoredCaptions(app)).toEqual(['100% "ours" 🌄', 'B', 'C']);
  });

  test('the preview displays the caption before it is saved', async () => {
    const app = await openSlideEditor();

    await app.changeText('Caption', 'Dawn');

    expect(screen.getByText('Dawn')).toBeVisible();
  });

  test('the caption and its counter stop at 200 code points', async () => {
    const app = await openSlideEditor();

    await app.changeText('Caption', '🌄'.repeat(201));

    expect(getCaptionField()).toHaveDisplayValue('🌄'.repeat(200));
    expect(screen.getByText('200/200')).toBeVisible();
  });

  test('a failed save keeps the text, and the next attempt stores it', async () => {
    const app = await openSlideEditor();
    app.faults.failNextWrite();
    await app.changeText('Caption', 'Dawn');
    await app.advanceTime(1000);
    expect(screen.getByText("Couldn't save that caption")).toBeOnTheScreen();

    await app.press('Done');

    expect(getStoredCaptions(app)[0]).toBe('Dawn');
  });

  test('text whose save failed on leaving is there when the slide is reopened', async () => {
    const app = await openSlideEditor();
    await app.changeText('Caption', 'Dawn');
    app.faults.failNextWrite();
    await app.press('Done');

    await app.press('Edit slide 1, A');

    expect(getCaptionField()).toHaveDisplayValue('Dawn');
  });

  test('viewing slides writes nothing', async () => {
    const app = await openSlideEditor();
    app.faults.reset();

    await app.press('Next slide');
    await app.press('Done');

    expect(app.faults.steps.filter(({ isWrite }) => isWrite)).toEqual([]);
  });
});

describe('duration', () => {
  test('the slider writes only when it is released', async () => {
    const app = await openSlideEditor();
    await app.fire(getSlider(), 'slidingStart', 5);

    await app.fire(getSlider(), 'valueChange', 20);

    expect(screen.getByText('20 s')).toBeVisible();
    expect(getStoredSlides(app)[0].durationSec).toBe(5);
  });

  test("a screen reader's adjustment is written at once", async () => {
    const app = await openSlideEditor();

    await app.fire(getSlider(), 'valueChange', 6);

    expect(getStoredSlides(app)[0].durationSec).toBe(6);
  });

  test('each of two quick taps on the stepper counts', async () => {
    const app = await openSlideEditor();

    await app.doublePress('Increase duration');

    expect(getStoredSlides(app)[0].durationSec).toBe(7);
  });

  test('a failed write restores the stored duration', async () => {
    const app = await openSlideEditor();
    app.faults.failNextWrite();

    await app.press('Increase duration');

    expect(screen.getByText('5 s')).toBeVisible();
  });
});

describe('tags', () => {
  test('each comma ends a tag, and the rest stays in the field', async () => {
    const app = await openSlideEditor();

    await app.changeText('Add a tag', '#Beach,, Old  Town, su');

    expect(getStoredTags(app)[0]).toEqual(['beach', 'old town']);
    expect(getTagField()).toHaveDisplayValue('su');
  });

  test('Return ends a tag', async () => {
    const app = await openSlideEditor();
    await app.changeText('Add a tag', 'beach');

    await app.fire(getTagField(), 'submitEditing');

    expect(screen.getByRole('button', { name: 'Remove tag beach' })).toBeVisible();
    expect(getTagField()).toHaveDisplayValue('');
  });

  test('a pause does not end a tag', async () => {
    const app = await openSlideEditor();

    await app.changeText('Add a tag', 'bea');
    await app.advanceTime(2000);

    expect(getStoredTags(app)[0]).toEqual([]);
  });

  test.each([['blur', (app) => app.fire(getTagField(), 'blur')], ...LEAVING_ACTIONS])(
    '%s adds an unfinished tag to the slide on which it was typed',
    async (_, action) => {
      const app = await openSlideEditor();
      await app.changeText('Add a tag', 'beach');

      await action(app);
      await app.advanceTime(500);

      expect(getStoredTags(app)).toEqual([['beach'], [], []]);
    },
  );

  test('an overlong tag is refused and stays in the field', async () => {
    const app = await openSlideEditor();

    await app.changeText('Add a tag', `${'x'.repeat(31)},`);

    expect(screen.getByText('A tag can have up to 30 characters')).toBeOnTheScreen();
    expect(getTagField()).toHaveDisplayValue('x'.repeat(31));
  });

  test('a suggestion replaces the half-typed name', async () => {
    const app = await openSlideEditor({ slides: [{}, { tags: ['sunset'] }] });
    await app.changeText('Add a tag', 'su');

    await app.press('Add tag sunset');
    await app.press('Done');

    expect(getStoredTags(app)[0]).toEqual(['sunset']);
  });

  test('a tag of another, locked show is not suggested', async () => {
    const otherShows = [{ title: 'Private', isLocked: true, slides: [{ tags: ['secret'] }] }];
    const app = await openSlideEditor({ slides: [{}, { tags: ['sea'] }], otherShows });

    await app.changeText('Add a tag', 'se');

    expect(screen.getByRole('button', { name: 'Add tag sea' })).toBeVisible();
    expect(screen.queryByText('secret')).toBeNull();
  });

  test('the second tap of a double tap spares the chip that moves up', async () => {
    const app = await openSlideEditor({ slides: [{ tags: ['sea', 'sun'] }] });
    await app.press('Remove tag sea');

    await app.fire(screen.getByRole('button', { name: 'Remove tag sun' }), 'press');

    expect(getStoredTags(app)).toEqual([['sun']]);
  });

  test('pressing a chip removes its tag', async () => {
    const app = await openSlideEditor({ slides: [{ tags: ['sea', 'sun'] }] });

    await app.press('Remove tag sea');

    expect(getStoredTags(app)).toEqual([['sun']]);
  });
});
