import { observe } from '@legendapp/state';
import { screen } from '@testing-library/react-native';
import { createTestStores } from '../support/createTestStores';
import { renderApp } from '../support/renderApp';

const SHOWS = [
  {
    title: 'Été à Montréal',
    slides: [
      { caption: 'Café on the corner', tags: ['food'] },
      { caption: 'The harbor at dawn', tags: ['road trip', 'food'] },
      { caption: '100% rain' },
    ],
  },
  {
    title: 'Just us',
    isLocked: true,
    slides: [{ caption: 'Our café', tags: ['anniversary', 'food'] }],
  },
];

const getSlideResults = () =>
  screen
    .queryAllByRole('button', { name: /^Edit / })
    .map(({ props }) => props.accessibilityLabel.slice('Edit '.length));

async function searchFor(query) {
  const app = await renderApp({ shows: SHOWS });
  await app.press('Search');
  await app.changeText('Search titles, captions and tags', query);
  return app;
}

async function includeLockedShows(app, result = 'approve') {
  await app.press('Include locked shows', 'switch');
  await app.authenticate(result);
}

test.each(['cafe', 'CAFÉ', '  cafe\u0301 ', 'corner cafe'])('%j finds a caption', async (query) => {
  await searchFor(query);

  expect(getSlideResults()).toEqual(['Café on the corner']);
});

test('a title matches without its accents', async () => {
  await searchFor('ete a montreal');

  expect(screen.getByRole('button', { name: 'Open Été à Montréal' })).toBeVisible();
});

test('a slide is found by its tag', async () => {
  await searchFor('Road trip');

  expect(getSlideResults()).toEqual(['The harbor at dawn']);
});

test('a percent sign is an ordinary character', async () => {
  await searchFor('%');

  expect(getSlideResults()).toEqual(['100% rain']);
});

test('a query without a match shows the empty state', async () => {
  await searchFor("'; DROP TABLE Slide; --");

  expect(screen.getByText('No results')).toBeVisible();
});

test('without a query, tags are listed with their counts in unlocked shows', async () => {
  await searchFor('');

  expect(screen.getByRole('button', { name: 'Search for food' })).toHaveTextContent('food2 slides');
});

test('a tag is grouped into a show by touch', async () => {
  const app = await searchFor('');

  await app.press('Group road trip into a show');

  expect(screen.getByText("New show 'road trip' with 1 slide")).toBeOnTheScreen();
});

test('results stay on screen while they refresh after a change', async () => {
  const { stores } = await createTestStores({ shows: SHOWS });
  await stores.search.setQuery('cafe');
  const observedResults = [];
  observe(() => observedResults.push(stores.search.getResults()));

  await stores.slideActions.setDuration(['show-1-slide-1'], 9);

  expect(observedResults).not.toContain(null);
});

describe('locked shows', () => {
  test('match by title', async () => {
    await searchFor('just');

    expect(screen.getByRole('button', { name: 'Open Just us' })).toBeVisible();
  });

  test('a tag that exists only in a locked show is not listed', async () => {
    await searchFor('');

    expect(screen.queryByText('anniversary')).toBeNull();
  });

  test('a tag that exists only in a locked show is not found', async () => {
    await searchFor('anniversary');

    expect(screen.getByText('No results')).toBeVisible();
  });

  test('are searched after authentication', async () => {
    const app = await searchFor('cafe');

    await includeLockedShows(app);

    expect(getSlideResults()).toEqual(['Café on the corner', 'Our café']);
  });

  test('stay excluded if authentication is cancelled', async () => {
    const app = await searchFor('cafe');

    await includeLockedShows(app, 'deny');

    expect(getSlideResults()).toEqual(['Café on the corner']);
  });

  test('are excluded again after leaving the app', async () => {
    const app = await searchFor('cafe');
    await includeLockedShows(app);

    await app.leaveApp();
    await app.returnToApp();

    expect(screen.getByRole('switch', { name: 'Include locked shows' })).not.toBeChecked();
    expect(screen.queryByText(/Our café|anniversary/)).toBeNull();
  });

  test('leaving the app clears a query that can name one of their tags', async () => {
    const app = await searchFor('');
    await includeLockedShows(app);
    await app.press('Search for anniversary');
    await app.press('Include locked shows', 'switch');

    await app.leaveApp();

    expect(screen.getByLabelText('Search titles, captions and tags')).toHaveDisplayValue('');
  });

  test('are excluded from the next search', async () => {
    const app = await searchFor('');
    await includeLockedShows(app);

    await app.press('Back');
    await app.press('Search');

    expect(screen.queryByText('anniversary')).toBeNull();
  });

  test('a group that includes their slides is locked', async () => {
    const app = await searchFor('');

    await app.press('Group food into a show');

    expect(screen.getByText("New locked show 'food' with 3 slides")).toBeOnTheScreen();
  });
});
