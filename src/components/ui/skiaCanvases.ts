/**
 * Every module that imports Skia, as one lazy bundle. With a bundle each, Metro would move Skia
 * into the common one, which loads at start.
 */
export { default as LaneCanvas } from '@/components/editor/LaneCanvas';
export { default as WaveformCanvas } from '@/components/editor/WaveformCanvas';
export { default as XYFieldCanvas } from './XYFieldCanvas';
