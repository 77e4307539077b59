import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { StyleProp, TextStyle } from 'react-native';
import { AppText } from './AppText';

interface AlertTextProps {
    message: string;
    isError?: boolean;
    style?: StyleProp<TextStyle>;
}

/** An error or result beside the control that caused it. Screen readers speak it at once. */
export function AlertText({ message, isError = true, style }: AlertTextProps) {
    useAnnouncement(message);
    return (
        <AppText
            role="alert"
            variant="detail"
            tone={isError ? 'accentText' : 'primary'}
            style={style}>
            {message}
        </AppText>
    );
}
