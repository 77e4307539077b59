import { TextField } from '@/components/ui/TextField';
import { formatBpm, parseBpm } from '@/music/tempo/tempo';
import { MAX_BPM, MIN_BPM } from '@engine/protocol/limits';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

interface BpmFieldProps {
    label: string;
    bpm: number;
    /** Called as soon as the text is a valid tempo, since iOS's number pad has no return key. */
    onChange: (bpm: number) => void;
    onSubmit?: () => void;
    isProminent?: boolean;
    style?: StyleProp<ViewStyle>;
}

export function BpmField({ label, bpm, onChange, onSubmit, isProminent, style }: BpmFieldProps) {
    // The typed text is shown until another control changes the tempo.
    const [draft, setDraft] = useState({ text: formatBpm(bpm), bpm });
    const text = draft.bpm === bpm ? draft.text : formatBpm(bpm);
    const isValid = parseBpm(text) !== null;

    const handleChangeText = (newText: string) => {
        const typedBpm = parseBpm(newText);
        setDraft({ text: newText, bpm: typedBpm ?? bpm });
        if (typedBpm !== null) onChange(typedBpm);
    };

    return (
        <TextField
            label={label}
            isLabelHidden={isProminent}
            isProminent={isProminent}
            value={text}
            inputMode="decimal"
            maxLength={6}
            selectTextOnFocus
            error={isValid ? null : `Enter a tempo from ${MIN_BPM} to ${MAX_BPM}`}
            onChangeText={handleChangeText}
            onSubmitEditing={isValid ? onSubmit : undefined}
            style={style}
        />
    );
}
