import { observable } from '@legendapp/state';
import type { PlaybackController } from '@/systems/playback/playbackController';
import { isNarrationPlaying } from '@/systems/playback/playerState';
import type { Stores } from '@/systems/stores';
import { createCommandDetector, type Detection } from './commandDetector';
import type { TagCommandType, VoiceCommand } from './parseTranscript';

const PROMPT_TIMEOUT_MS = 6000;
/** Long enough for a name of three words that began just before the timeout. */
const PROMPT_EXTENSION_MS = 3000;
const UNRECOGNIZED_NOTICE_MS = 2500;

export interface TagActions {
  tagSlide(slideId: string, tagName: string): Promise<void>;
  groupByTag(tagName: string): Promise<void>;
}

interface Feedback {
  /** The command whose tag name the player is waiting for. */
  promptType: TagCommandType | null;
  lastCommandText: string | null;
  isUnrecognized: boolean;
}

/** Runs the commands in the recognizer's transcripts, and prompts for a missing tag name. */
export function createCommandRunner(
  { services }: Stores,
  playback: PlaybackController,
  tagActions: TagActions,
) {
  const feedback$ = observable<Feedback>({
    promptType: null,
    lastCommandText: null,
    isUnrecognized: false,
  });
  /** The slide that was on screen when the command's first word was heard. */
  let targetSlideId: string | null = null;
  let hasPromptTimedOut = false;
  let promptTimer: ReturnType<typeof setTimeout> | undefined;
  let noticeTimer: ReturnType<typeof setTimeout> | undefined;

  const detector = createCommandDetector({
    getPromptType: () => feedback$.promptType.peek(),
    isNarrationPlaying: () => isNarrationPlaying(playback.getState()),
    onUtteranceStart() {
      if (feedback$.promptType.peek() === null) {
        targetSlideId = playback.getState().visibleSlideId;
      }
    },
    onDetection: handleDetection,
  });

  function openPrompt(promptType: TagCommandType): void {
    feedback$.promptType.set(promptType);
    playback.dispatch({ type: 'openTagPrompt' });
    if (promptType === 'tag') {
      returnToTargetSlide();
    }
    promptTimer = setTimeout(handlePromptTimeout, PROMPT_TIMEOUT_MS);
  }

  /** The show can have advanced between the word "tag" and the end of its utterance. */
  function returnToTargetSlide(): void {
    const { index, slides } = playback.getState();
    const targetIndex = slides.findIndex(({ id }) => id === targetSlideId);
    if (targetIndex !== -1 && targetIndex !== index) {
      playback.dispatch({ type: 'goTo', index: targetIndex });
    }
  }

  function handlePromptTimeout(): void {
    if (detector.hasUtterance()) {
      hasPromptTimedOut = true;
      promptTimer = setTimeout(closePrompt, PROMPT_EXTENSION_MS);
    } else {
      closePrompt();
    }
  }

  function closePrompt(): void {
    clearTimeout(promptTimer);
    hasPromptTimedOut = false;
    if (feedback$.promptType.peek() !== null) {
      feedback$.assign({ promptType: null, lastCommandText: null });
      playback.dispatch({ type: 'closeTagPrompt' });
    }
  }

  function setUnrecognized(isUnrecognized: boolean): void {
    clearTimeout(noticeTimer);
    feedback$.isUnrecognized.set(isUnrecognized);
    if (isUnrecognized) {
      noticeTimer = setTimeout(() => setUnrecognized(false), UNRECOGNIZED_NOTICE_MS);
    }
  }

  function runTagCommand(type: TagCommandType, tagName: string | null): void {
    if (tagName === null) {
      openPrompt(type);
    } else if (type === 'group') {
      void tagActions.groupByTag(tagName);
    } else if (targetSlideId !== null) {
      void tagActions.tagSlide(targetSlideId, tagName);
    }
  }

  function runCommand(command: VoiceCommand): void {
    switch (command.type) {
      case 'tag':
      case 'group':
        runTagCommand(command.type, command.tagName);
        break;
      case 'go':
        void playback.play();
        break;
      case 'stop':
        playback.pause();
        break;
      case 'normal':
        playback.dispatch({ type: 'setRate', rate: 1 });
        break;
      default:
        playback.dispatch({ type: command.type });
    }
  }

  function handleDetection(detection: Detection): void {
    if (detection.type === 'commands' || detection.type === 'cancel' || hasPromptTimedOut) {
      closePrompt();
    }
    if (detection.type !== 'ignored') {
      setUnrecognized(detection.type === 'unrecognized');
    }
    if (detection.type === 'commands') {
      services.haptics.trigger('tick');
      feedback$.lastCommandText.set(detection.text);
      for (const command of detection.commands) {
        runCommand(command);
      }
    }
  }

  /** Forgets what was heard, including a command that has not run yet. */
  function reset(): void {
    detector.discardTranscript();
    closePrompt();
    setUnrecognized(false);
    feedback$.lastCommandText.set(null);
  }

  return {
    feedback$,
    handleTranscript: detector.handleTranscript,
    endTranscript: detector.endTranscript,
    reset,
  };
}
