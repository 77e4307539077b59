import Feather from '@expo/vector-icons/Feather';

export function ZoomInIcon(props: { size: number; color: string }) {
    return <Feather aria-hidden name="zoom-in" {...props} />;
}

export function ZoomOutIcon(props: { size: number; color: string }) {
    return <Feather aria-hidden name="zoom-out" {...props} />;
}
