import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { FrameAxis } from './viewport';

/** Lets a mouse wheel or trackpad zoom and pan the waveform. Phones have neither. */
export function useWheelZoom(_viewRef: RefObject<View | null>, _axis: FrameAxis): void {}
