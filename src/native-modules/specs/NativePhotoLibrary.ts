import { type TurboModule, TurboModuleRegistry } from 'react-native';

type Output = { path: string; maxSize: number };

type Size = { width: number; height: number };

export interface Spec extends TurboModule {
  writeCopiesOfFile(path: string, outputs: ReadonlyArray<Output>): Promise<Size>;
  writeCopiesOfAsset(assetId: string, outputs: ReadonlyArray<Output>): Promise<Size>;
  getAssetStatuses(
    assetIds: ReadonlyArray<string>,
  ): Promise<Array<'present' | 'missing' | 'unknown'>>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PhotoLibrary');
