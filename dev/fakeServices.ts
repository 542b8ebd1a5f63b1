import initSqlJs from 'sql.js';
import type { Services } from '@/types/services';
import { createFakeRecognizer } from '../test/recognizer.fake';
import { createFakeAccessibility } from './accessibility.fake';
import { createFakeAppStateMonitor } from './appStateMonitor.fake';
import { createFakeAudioPlayer } from './audioPlayer.fake';
import { createFakeAudioRecorder } from './audioRecorder.fake';
import { createFakeAuthenticator } from './authenticator.fake';
import { createFakeBackButton } from './backButton.fake';
import { createFakeBilling } from './billing.fake';
import { FakeBlurView } from './blurView.fake';
import { createFakeDatabase } from './database.fake';
import { createFaultInjector } from './faultInjector';
import { createFakeFileSystem } from './fileSystem.fake';
import { createFakeHaptics } from './haptics.fake';
import { createFakeKeepAwake } from './keepAwake.fake';
import { createFakePermissions } from './permissions.fake';
import { createFakePhotoLibrary } from './photoLibrary.fake';
import type { FakePlatform } from './platform';
import { bindServicesToProcess } from './processServices';

interface FakeServicesOptions {
  platform?: FakePlatform;
  /** Where a browser finds sql.js's WebAssembly file. Node needs no URL. */
  wasmUrl?: string;
}

export type FakeServices = Awaited<ReturnType<typeof createFakeServices>>;

/** A simulated phone without app data: every service, each with its controls. */
export async function createFakeServices({ platform = 'ios', wasmUrl }: FakeServicesOptions = {}) {
  const sqlJs = await initSqlJs(wasmUrl ? { locateFile: () => wasmUrl } : undefined);
  const faults = createFaultInjector();
  const database = createFakeDatabase(sqlJs, faults);
  const fileSystem = createFakeFileSystem(faults, database);
  const appStateMonitor = createFakeAppStateMonitor(faults);
  const permissions = createFakePermissions(platform, appStateMonitor);

  const services = {
    database,
    fileSystem,
    appStateMonitor,
    permissions,
    photoLibrary: createFakePhotoLibrary({
      platform,
      faults,
      fileSystem,
      permissions,
      appStateMonitor,
    }),
    audioRecorder: createFakeAudioRecorder(faults, fileSystem, permissions),
    audioPlayer: createFakeAudioPlayer(faults, fileSystem),
    recognizer: createFakeRecognizer(platform, faults, permissions),
    authenticator: createFakeAuthenticator(faults, appStateMonitor),
    billing: createFakeBilling(platform, faults),
    keepAwake: createFakeKeepAwake(faults),
    haptics: createFakeHaptics(),
    accessibility: createFakeAccessibility(faults),
    backButton: createFakeBackButton(faults, appStateMonitor),
    BlurView: FakeBlurView,
  } satisfies Services;

  return {
    ...services,
    faults,
    /** Kills the previous process and returns the services for a new one, on the same data. */
    startProcess(): Services {
      faults.kill();
      return bindServicesToProcess(services, faults.trackProcess());
    },
    receivePhoneCall() {
      services.audioRecorder.interrupt();
      services.audioPlayer.interrupt();
    },
    setDiskFull(isDiskFull: boolean) {
      database.isDiskFull = isDiskFull;
      fileSystem.isDiskFull = isDiskFull;
    },
  };
}
