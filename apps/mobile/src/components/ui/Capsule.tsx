import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface Props {
    size: number;
    color: string;
}

/** Ionicons has no pill. One half is a thick border, so two views draw it. */
export function Capsule({ size, color }: Props): ReactNode {
    const length = size * 1.08;
    const line = Math.round(size / 11);
    return (
        <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
            <View
                style={[
                    styles.shell,
                    {
                        width: length,
                        height: size / 2,
                        borderRadius: size / 4,
                        borderWidth: line,
                        borderLeftWidth: length / 2,
                        borderColor: color,
                    },
                ]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { alignItems: 'center', justifyContent: 'center' },
    shell: { transform: [{ rotate: '-45deg' }] },
});
