import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export { Path, Svg } from 'react-native-svg';

export function Photo({ uri }: { uri: string }): ReactNode {
    return (
        <Image
            source={{ uri }}
            cachePolicy="none"
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
        />
    );
}
