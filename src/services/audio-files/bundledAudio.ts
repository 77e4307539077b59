import { FACTORY_ASSETS } from '@content/factoryAssets';
import type { FileUri } from '@engine/EngineHost';
import { Asset } from 'expo-asset';

export async function resolveBundledAudioUri(hash: string): Promise<FileUri | null> {
    const assetModule = FACTORY_ASSETS[hash];
    if (assetModule === undefined) return null;
    // Android packs assets as resources, which the engine cannot open until they are copied out.
    return (await Asset.fromModule(assetModule).downloadAsync()).localUri;
}
