import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '@/App';
import { createTestFakes } from '../support/createTestFakes';
import { installFakeTimers } from '../support/fakeTimers';
import { createImageLoader } from '../support/imageLoader';
import { createSlides } from './renderPlayer';

async function advanceSeconds(secondCount: number) {
  for (let index = 0; index < secondCount; index += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
}

test('a playing slide causes no React render', async () => {
  installFakeTimers();
  const fakes = await createTestFakes({
    shows: [{ title: 'Trip', slides: createSlides(2, 20) }],
    settings: { panAndZoomEnabled: true },
  });
  const images = createImageLoader(fakes.fileSystem);
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <App services={fakes.startProcess()} />
    </Profiler>,
  );
  await advanceSeconds(1);
  fireEvent.press(screen.getByRole('button', { name: 'Play Trip' }));
  await advanceSeconds(1);
  act(() => images.load(images.findPending()));
  // The controls hide in this time.
  await advanceSeconds(6);
  act(() => images.load(images.findPending()));

  onRender.mockClear();
  await advanceSeconds(13);
  expect(onRender).not.toHaveBeenCalled();

  await advanceSeconds(2);
  expect(screen.getByText('Caption 2')).toBeOnTheScreen();
});
