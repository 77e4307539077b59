import { Row } from '@/components/ui/Row';
import { Stepper } from '@/components/ui/Stepper';
import { useTheme } from '@/hooks/useTheme';
import { formatCount } from '@/utils/format';
import { MAX_LOOP_BARS } from '@engine/protocol/limits';

export const DEFAULT_LOOP_BARS = 4;

export function LoopLengthRow({
    bars,
    onChange,
}: {
    bars: number;
    onChange: (bars: number) => void;
}) {
    const { tw } = useTheme();
    const stepper = (
        <Stepper
            label="loop length"
            value={bars}
            min={1}
            max={MAX_LOOP_BARS}
            formatValue={(value) => formatCount(value, 'bar')}
            onChange={onChange}
            style={tw`mr-2 min-w-38`}
        />
    );
    return <Row label="Length" trailing={stepper} />;
}
