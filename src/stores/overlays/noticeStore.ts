import { getErrorMessage } from '@/utils/errors';
import { create } from 'zustand';

interface NoticeOptions {
    isError?: boolean;
    action?: { label: string; onPress: () => void };
}

interface Notice extends NoticeOptions {
    message: string;
}

const useNoticeStore = create(() => ({ notice: null as Notice | null }));

/** Shows a transient message in place of the current one. It never blocks a touch. */
export function showNotice(message: string, options: NoticeOptions = {}): void {
    useNoticeStore.setState({ notice: { message, ...options } });
}

export function showErrorNotice(error: unknown): void {
    showNotice(getErrorMessage(error), { isError: true });
}

export function dismissNotice(): void {
    useNoticeStore.setState({ notice: null });
}

export function useCurrentNotice(): Notice | null {
    return useNoticeStore((state) => state.notice);
}
