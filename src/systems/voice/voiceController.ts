import { observable } from '@legendapp/state';
import type { PlaybackController } from '@/systems/playback/playbackController';
import type { Stores } from '@/systems/stores';
import type { Unsubscribe } from '@/types/device';
import { createCommandRunner, type TagActions } from './commandRunner';
import { createContinuousRecognition, type RecognitionFailure } from './continuousRecognition';
import { COMMAND_PHRASES } from './parseTranscript';

const DUCKED_VOLUME = 0.3;
/** The limit that iOS documents for contextual strings. */
const MAX_HINT_COUNT = 100;

export const VOICE_UNAVAILABLE_MESSAGE = 'Voice control not available on this device';

const PERMISSION_MESSAGES = {
  microphone: 'Voice control needs access to the microphone',
  speech: 'Voice control needs access to speech recognition',
};

export type VoiceController = ReturnType<typeof createVoiceController>;

/** Owns the player's microphone: availability, permissions, ducking and turning it on and off. */
export function createVoiceController(
  stores: Stores,
  playback: PlaybackController,
  tagActions: TagActions,
) {
  const { appState, lock, permissions, services, showAccess, toasts } = stores;
  const { audioPlayer, recognizer } = services;
  const status$ = observable<'off' | 'starting' | 'on'>('off');
  const isAvailable$ = observable(true);
  let tagNames: readonly string[] = [];
  let stopCount = 0;

  const runner = createCommandRunner(stores, playback, {
    groupByTag: tagActions.groupByTag,
    tagSlide: (slideId, tagName) => tagActions.tagSlide(slideId, tagName).then(loadTagNames),
  });
  const recognition = createContinuousRecognition(recognizer, {
    getHints: () => [...COMMAND_PHRASES, ...tagNames].slice(0, MAX_HINT_COUNT),
    onTranscript: runner.handleTranscript,
    onRequestError: runner.endTranscript,
    onFailure: handleFailure,
  });

  async function loadTagNames(): Promise<void> {
    tagNames = await showAccess.getAccessibleTagNames();
  }

  async function checkAvailability(): Promise<void> {
    isAvailable$.set(await recognizer.isAvailable().catch(() => false));
  }

  function setVolume(volume: number): void {
    // Narration at the wrong volume is no reason to interrupt the show.
    audioPlayer.setVolume(volume).catch(() => undefined);
  }

  function showPermissionToast(name: keyof typeof PERMISSION_MESSAGES): void {
    toasts.showToast({
      message: PERMISSION_MESSAGES[name],
      action: { label: 'Open Settings', run: permissions.openSettings },
    });
  }

  /** The recognizer's error does not say which permission it lacks. */
  async function reportDeniedPermission(): Promise<void> {
    await permissions.refreshStatuses();
    showPermissionToast(permissions.getStatus('speech') === 'denied' ? 'speech' : 'microphone');
  }

  function handleFailure(failure: RecognitionFailure): void {
    stopListening();
    if (failure === 'permission') {
      void reportDeniedPermission();
    } else {
      isAvailable$.set(false);
      // The note is among the controls, which are hidden during hands-free use.
      toasts.showError('Voice control stopped working');
    }
  }

  /** The recognizer never prompts by itself. */
  async function requestPermissions(): Promise<boolean> {
    for (const name of ['microphone', 'speech'] as const) {
      if ((await permissions.requestPermission(name)) !== 'granted') {
        showPermissionToast(name);
        return false;
      }
    }
    return true;
  }

  async function startListening(): Promise<void> {
    if (status$.peek() !== 'off' || lock.isLocked()) {
      return;
    }
    const initialStopCount = stopCount;
    status$.set('starting');
    const [isPermitted] = await Promise.all([
      toasts.runOrShowError("Couldn't start voice control", requestPermissions),
      loadTagNames(),
    ]);
    // The user can have left the player or the app while a permission dialog was open.
    if (stopCount !== initialStopCount) {
      return;
    }
    status$.set(isPermitted ? 'on' : 'off');
    if (isPermitted) {
      setVolume(DUCKED_VOLUME);
      recognition.start();
    }
  }

  function stopListening(): void {
    stopCount += 1;
    if (status$.peek() === 'on') {
      recognition.stop();
      runner.reset();
      setVolume(1);
    }
    status$.set('off');
  }

  /** Returns the function that releases the microphone and the subscriptions. */
  function open(): Unsubscribe {
    const subscriptions = [
      audioPlayer.subscribeToInterruptions(stopListening),
      appState.onBackground(stopListening),
      // The user can have installed the language model, or ended a call, in the meantime.
      appState.onForeground(checkAvailability),
    ];
    void checkAvailability();
    return () => {
      for (const unsubscribe of subscriptions) {
        unsubscribe();
      }
      stopListening();
    };
  }

  return {
    feedback$: runner.feedback$,
    isAvailable$,
    isListening: (): boolean => status$.get() === 'on',
    open,
    startListening,
    stopListening,
  };
}
