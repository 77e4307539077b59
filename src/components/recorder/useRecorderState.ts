import { useStatusState } from '@/hooks/useEngineStatus';
import { ENUMS, type RecorderState } from '@engine/protocol/enums';

export function useRecorderState(): RecorderState {
    return ENUMS.RecorderState[useStatusState('recorderState')];
}
