import { PadGrid } from '@/components/pads/PadGrid';
import { Card } from '@/components/ui/Card';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { EditedPadProps } from './editedPad';
import { LanesPanel } from './LanesPanel';
import { ShapePanel } from './ShapePanel';
import { SlicePanel } from './SlicePanel';

/** Every tool at once, and the pads to try the result on. */
export function TabletEditor({ waveform, ...props }: EditedPadProps & { waveform: ReactNode }) {
    const { tw } = useTheme();
    const { isLandscape } = useLayout();
    return (
        <View style={[tw`flex-1 gap-2 px-2 pb-2 pt-1`, isLandscape && tw`flex-row`]}>
            <View style={tw`flex-1 gap-2`}>
                {waveform}
                <LanesPanel {...props} style={tw`h-1/3`} />
            </View>
            <View style={[tw`gap-1`, !isLandscape && tw`flex-row`]}>
                <View style={tw`w-96 gap-2`}>
                    <Card style={tw`p-3`}>
                        <ShapePanel {...props} />
                    </Card>
                    <Card style={tw`p-3`}>
                        <SlicePanel {...props} />
                    </Card>
                </View>
                <PadGrid />
            </View>
        </View>
    );
}
