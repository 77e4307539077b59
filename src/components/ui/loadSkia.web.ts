import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { Asset } from 'expo-asset';

/** Fetches CanvasKit (8 MB) on first use, so that the pads never wait for it. */
export async function loadSkia(): Promise<void> {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro's asset syntax
    const { uri } = Asset.fromModule(require('canvaskit-wasm/bin/full/canvaskit.wasm'));
    await LoadSkiaWeb({ locateFile: () => uri });
}
