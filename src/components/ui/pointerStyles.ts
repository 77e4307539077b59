import { StyleSheet } from 'react-native';

/** react-native-web implements these `pointerEvents` values only in a compiled style sheet. */
export const pointerStyles = StyleSheet.create({
    none: { pointerEvents: 'none' },
    childrenOnly: { pointerEvents: 'box-none' },
});
