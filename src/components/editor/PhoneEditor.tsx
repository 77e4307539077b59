import { SegmentedControl, type SelectOption } from '@/components/ui/SegmentedControl';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import { type EditorTool, useEditorStore } from '@/stores/editing/editorStore';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AuditionButtons } from './AuditionButtons';
import type { EditedPadProps } from './editedPad';
import { LanesPanel } from './LanesPanel';
import { ShapePanel } from './ShapePanel';
import { SlicePanel } from './SlicePanel';

/** Of the window's height, in portrait. */
const LANES_HEIGHT_FRACTION = 0.3;

const TOOL_OPTIONS: SelectOption<EditorTool>[] = [
    { value: 'shape', label: 'Shape' },
    { value: 'slice', label: 'Slice' },
    { value: 'lanes', label: 'Lanes' },
];

/** The waveform, and one tool at a time below or beside it. */
export function PhoneEditor({ waveform, ...props }: EditedPadProps & { waveform: ReactNode }) {
    const { tw } = useTheme();
    const { isLandscape, height } = useLayout();
    const tool = useEditorStore((state) => state.tool);
    return (
        <View style={[tw`flex-1 gap-2 px-2 pb-1.5 pt-0.5`, isLandscape && tw`flex-row`]}>
            {waveform}
            <View style={[tw`gap-1.5`, isLandscape && tw`w-86`]}>
                <View style={tw`flex-row gap-2`}>
                    <AuditionButtons {...props} />
                    <SegmentedControl
                        label="Tool"
                        options={TOOL_OPTIONS}
                        value={tool}
                        onChange={(value) => useEditorStore.setState({ tool: value })}
                        style={tw`flex-1`}
                    />
                </View>
                <View style={isLandscape && tw`flex-1 justify-center`}>
                    {tool === 'shape' && <ShapePanel {...props} />}
                    {tool === 'slice' && <SlicePanel {...props} />}
                    {tool === 'lanes' && (
                        <LanesPanel
                            {...props}
                            style={
                                isLandscape
                                    ? tw`flex-1`
                                    : { height: LANES_HEIGHT_FRACTION * height }
                            }
                        />
                    )}
                </View>
            </View>
        </View>
    );
}
