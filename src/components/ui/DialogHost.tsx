import { useTheme } from '@/hooks/useTheme';
import {
    type ChoiceRequest,
    resolveDialog,
    type TextRequest,
    useCurrentDialog,
} from '@/stores/overlays/dialogStore';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

interface RequestProps<Request> {
    request: Request;
    onResolve: (result: string | null) => void;
}

function ChoiceDialog({ request, onResolve }: RequestProps<ChoiceRequest>) {
    const { title, message, choices, cancelLabel = 'Cancel' } = request;
    const cancelDialog = () => onResolve(null);
    return (
        <Dialog title={title} message={message} onCancel={cancelDialog}>
            {choices.map(({ value, label, variant = 'secondary' }) => (
                <Button
                    key={value}
                    label={label}
                    variant={variant}
                    onPress={() => onResolve(value)}
                />
            ))}
            <Button
                label={cancelLabel}
                variant={choices.length > 0 ? 'plain' : 'secondary'}
                onPress={cancelDialog}
            />
        </Dialog>
    );
}

function TextDialog({ request, onResolve }: RequestProps<TextRequest>) {
    const { tw } = useTheme();
    const [text, setText] = useState(request.initialValue ?? '');
    const [error, setError] = useState<string | null>(null);
    const cancelDialog = () => onResolve(null);
    const submitText = () => {
        const validationError = request.validate?.(text) ?? null;
        setError(validationError);
        if (validationError === null) onResolve(text);
    };
    return (
        <Dialog title={request.title} message={request.message} onCancel={cancelDialog}>
            <TextField
                autoFocus
                selectTextOnFocus
                autoCorrect={false}
                enterKeyHint="done"
                label={request.label}
                maxLength={request.maxLength}
                value={text}
                error={error}
                onChangeText={setText}
                onSubmitEditing={submitText}
            />
            <View style={tw`mt-2 flex-row gap-2`}>
                <Button
                    label="Cancel"
                    variant="secondary"
                    style={tw`flex-1`}
                    onPress={cancelDialog}
                />
                <Button
                    label={request.confirmLabel ?? 'Done'}
                    style={tw`flex-1`}
                    onPress={submitText}
                />
            </View>
        </Dialog>
    );
}

export function DialogHost() {
    const dialog = useCurrentDialog();
    if (!dialog) return null;
    const { id, request } = dialog;
    const handleResolve = (result: string | null) => resolveDialog(dialog, result);
    return request.kind === 'choice' ? (
        <ChoiceDialog key={id} request={request} onResolve={handleResolve} />
    ) : (
        <TextDialog key={id} request={request} onResolve={handleResolve} />
    );
}
