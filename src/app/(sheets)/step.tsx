import { StepSheet } from '@/components/sequencer/StepSheet';
import { useLocalSearchParams } from 'expo-router';

export default function StepRoute() {
    const { number } = useLocalSearchParams<{ number?: string }>();
    return <StepSheet stepNumber={Number(number)} />;
}
