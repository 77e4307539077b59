import { useTheme } from '@/hooks/useTheme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsRouteCovered } from './useIsRouteCovered';

/** Hides a route from screen readers while another route or a dialog covers it. */
export function RouteFrame({ children }: { children: ReactNode }) {
    const { tw } = useTheme();
    const isCovered = useIsRouteCovered();
    return (
        <View collapsable={false} aria-hidden={isCovered} style={tw`flex-1`}>
            {children}
        </View>
    );
}
