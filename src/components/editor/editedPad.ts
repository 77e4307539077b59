import type { Sample } from '@/music/sample';

export interface EditedPadProps {
    padIndex: number;
    sample: Sample;
}
