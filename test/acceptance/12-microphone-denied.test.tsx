import { screen } from '@testing-library/react-native';
import { openSlideEditor } from '../slide-editor/slideEditorDriver';

test.each(['ios', 'android'])('check 12: microphone permission denied (%s)', async (platform) => {
  const app = await openSlideEditor({
    platform,
    permissions: { microphone: 'undetermined' },
    configure: ({ permissions }) => {
      permissions.dialogAnswers.microphone = 'denied';
    },
  });
  await app.press('Record');
  // Android reports the refusal only to that request, so the app must remember it.
  await app.relaunch();

  await app.press('Open Trip');
  await app.press(/^Edit slide 1/);

  expect(screen.getByRole('button', { name: 'Record' })).toBeDisabled();
  await app.press('Open Settings');
  expect(app.permissions.openSettingsCount).toBe(1);
});
