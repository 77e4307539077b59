import { readFileSync } from 'node:fs';
import path from 'node:path';
import { type Audio, fadeOut, getDurationSeconds, mixToMono, SAMPLE_RATE } from '../dsp/audio';
import { applyFilter } from '../dsp/filter';
import { resampleAudio } from '../dsp/resample';
import { SOUND_CATEGORIES, type SoundCategory } from '../factorySound';
import type { SoundSpec } from './soundSpec';

/** The recorded effects have turntable and wind rumble below this frequency. */
const FX_RUMBLE_HZ = 160;

type Recording = [name: string, fileName: string, freesoundAuthor: string, maxSeconds?: number];

/** Only files whose entry in the package's PROVENANCE.md has a source link that is not deprecated. */
const RECORDINGS: Partial<Record<SoundCategory, Recording[]>> = {
    Kicks: [
        ['House Kick', 'bd_haus', 'Rodrigo The Mad'],
        ['Club Kick', 'bd_klub', 'zgump'],
        ['Techno Kick', 'bd_tek', 'DWSD'],
        ['Fat Kick', 'bd_fat', 'cubix'],
        ['Dusty Kick', 'bd_zome', 'Dolfeus'],
        ['Crunch Kick', 'bd_sone', 'soneproject'],
        ['Jazz Kick', 'bd_jazz', 'tripjazz', 0.5],
        ['Warm Kick', 'bd_gas', 'menegass'],
        ['Short Kick', 'bd_zum', 'n1ghthawk'],
        ['Soft Kick', 'drum_bass_soft', 'menegass', 0.45],
        ['Heavy Kick', 'drum_heavy_kick', 'Zajo'],
        ['Studio Kick', 'drum_bass_hard', 'menegass', 0.5],
    ],
    Snares: [
        ['Studio Snare', 'drum_snare_hard', 'menegass'],
        ['Soft Snare', 'drum_snare_soft', 'menegass'],
        ['Crack Snare', 'sn_dolf', 'Dolfeus'],
        ['Dusty Snare', 'sn_zome', 'Dolfeus'],
        ['Heavy Snare', 'sn_dub', 'Adriak909'],
        ['Room Snare', 'sn_generic', 'hullum'],
        ['Noise Snare', 'elec_snare', 'looppool'],
        ['Circuit Snare', 'elec_hi_snare', 'looppool'],
    ],
    Claps: [
        ['Finger Snap', 'perc_snap', 'SoundCollectah'],
        ['Dry Snap', 'perc_snap2', 'Peram'],
    ],
    Hats: [
        ['Studio Hat', 'drum_cymbal_closed', 'menegass'],
        ['Pedal Hat', 'drum_cymbal_pedal', 'menegass'],
        ['Studio Open Hat', 'drum_cymbal_open', 'menegass', 0.9],
        ['Snap Hat', 'hat_snap', 'TheEndOfACycle'],
        ['Tap Hat', 'hat_tap', 'TheEndOfACycle'],
        ['Loose Hat', 'hat_cats', 'TheEndOfACycle'],
        ['Bronze Hat', 'hat_zild', 'pjcohen'],
        ['Static Hat', 'hat_cab', 'cabled_mess'],
        ['Tick Hat', 'hat_bdu', 'bdu'],
        ['Dark Hat', 'hat_zan', 'zinzan_101'],
        ['Dry Hat', 'hat_gnu', 'gnuoctathorpe'],
        ['Chip Hat', 'hat_star', 'IanStarGem'],
        ['Raw Hat', 'hat_raw', 'cabled_mess'],
        ['Sizzle Hat', 'hat_gump', 'zgump'],
    ],
    Cymbals: [
        ['Studio Crash', 'drum_splash_hard', 'menegass', 2],
        ['Soft Crash', 'drum_splash_soft', 'menegass', 1.4],
        ['Trash Cymbal', 'elec_cymbal', 'looppool'],
        ['Ride Bell', 'drum_cymbal_hard', 'menegass', 1.2],
        ['Light Ride', 'drum_cymbal_soft', 'menegass', 0.9],
        ['Jazz Ride', 'ride_tri', 'trivialAccapella', 1.6],
    ],
    Toms: [
        ['Studio Low Tom', 'drum_tom_lo_hard', 'menegass', 0.8],
        ['Studio Mid Tom', 'drum_tom_mid_hard', 'menegass', 0.7],
        ['Studio High Tom', 'drum_tom_hi_hard', 'menegass', 0.6],
        ['Fuzz Tom', 'elec_fuzz_tom', 'looppool'],
    ],
    Percussion: [
        ['Cowbell', 'drum_cowbell', 'Neotone'],
        ['Hollow Knock', 'elec_wood', 'looppool'],
        ['Pop', 'elec_pop', 'looppool'],
        ['Bong', 'elec_bong', 'looppool'],
        ['Thud', 'perc_impact1', 'hullum', 0.6],
        ['Flick', 'elec_flip', 'looppool'],
        ['Scrap Hit', 'perc_impact2', 'hullum', 0.6],
    ],
    FX: [
        ['Scratch', 'vinyl_scratch', 'hello_flowers'],
        ['Backspin', 'vinyl_backspin', 'il112'],
        ['Swoosh', 'perc_swoosh', 'hullum'],
        ['Ping', 'elec_ping', 'looppool'],
        ['Whip', 'perc_swash', 'qubodup'],
        ['Rewind', 'vinyl_rewind', 'TasmanianPower', 1.6],
        ['Blip', 'elec_blip', 'looppool'],
        ['Twang', 'elec_twang', 'looppool'],
    ],
};

async function decodeRecording([, fileName, , maxSeconds = Infinity]: Recording): Promise<Audio> {
    const packagePath = require.resolve('supersonic-scsynth-samples/package.json');
    const file = readFileSync(path.join(path.dirname(packagePath), 'samples', `${fileName}.flac`));
    // The decoder is published only as an ES module.
    const { FLACDecoder } = await import('@wasm-audio-decoders/flac');
    const decoder = new FLACDecoder();
    await decoder.ready;
    const { channelData, sampleRate, errors } = await decoder.decodeFile(file);
    decoder.free();
    if (errors.length > 0) throw new Error(`Cannot decode ${fileName}.flac: ${errors[0].message}`);

    const audio = resampleAudio(mixToMono(channelData), sampleRate / SAMPLE_RATE);
    return getDurationSeconds(audio) > maxSeconds
        ? fadeOut(audio, maxSeconds / 2, maxSeconds)
        : audio;
}

export const RECORDED_SOUNDS: SoundSpec[] = SOUND_CATEGORIES.flatMap((category) =>
    (RECORDINGS[category] ?? []).map((recording) => ({
        name: recording[0],
        category,
        async render() {
            const audio = await decodeRecording(recording);
            return category === 'FX' ? applyFilter(audio, 'highPass', FX_RUMBLE_HZ) : audio;
        },
    })),
);

export function listRecordingAuthors(): string[] {
    const authors = Object.values(RECORDINGS).flatMap((rows) => rows.map(([, , author]) => author));
    return [...new Set(authors)].sort((first, second) => first.localeCompare(second, 'en'));
}
