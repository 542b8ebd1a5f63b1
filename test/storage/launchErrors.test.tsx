import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

const SHOWS = [{ title: 'Coast', slides: [{ narrationMs: 3000 }] }];

const getDatabaseWrites = ({ faults }) =>
  faults.steps.filter(({ target, isWrite }) => target === 'database' && isWrite);

test('a corrupt database gives the error screen and is left as it is', async () => {
  const app = await renderApp({ shows: SHOWS, configure: ({ database }) => database.corrupt() });

  expect(screen.getByText("Couldn't open your shows")).toBeVisible();
  expect(getDatabaseWrites(app)).toEqual([]);
  expect(app.fileSystem.getFileNames('narration')).toHaveLength(1);
});

test('a newer schema version asks for an update and writes nothing', async () => {
  const app = await renderApp({
    shows: SHOWS,
    configure: ({ database }) => database.query('PRAGMA user_version = 99'),
  });

  expect(screen.getByText(/saved by a newer version of Stillroom/)).toBeVisible();
  expect(getDatabaseWrites(app)).toEqual([]);
});

test('Try again completes a migration that failed', async () => {
  const app = await renderApp({
    scenario: 'legacy',
    configure: ({ faults }) => faults.failNext(({ description }) => description === 'COMMIT'),
  });

  await app.press('Try again');

  expect(screen.getByRole('button', { name: 'Open Summer 2019' })).toBeVisible();
});

test('the error screen removes the app-switcher cover on return', async () => {
  const app = await renderApp({ configure: ({ database }) => database.corrupt() });

  await app.leaveApp();
  await app.returnToApp();

  expect(app.appStateMonitor.isContentCovered).toBe(false);
});

test('Try again recovers from a rendering error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let getUri = jest.fn();
  const app = await renderApp({
    shows: SHOWS,
    configure({ fileSystem }) {
      getUri = jest.spyOn(fileSystem, 'getUri').mockImplementation(() => {
        throw new Error('getUri: injected failure');
      });
    },
  });
  expect(screen.getByText('Something went wrong')).toBeVisible();
  getUri.mockRestore();

  await app.press('Try again');

  expect(screen.getByRole('button', { name: 'Open Coast' })).toBeVisible();
});
