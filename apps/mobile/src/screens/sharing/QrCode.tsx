import { palettes, size, space } from '@/styles/tokens';
import { lazy, Suspense, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { QRCodeProps } from 'react-native-qrcode-svg';

const SIDE = 3 * size.largeTile;

// If the library cannot be fetched, the code and the link still serve.
const Drawing = lazy<ComponentType<QRCodeProps>>(() =>
    import('react-native-qrcode-svg').catch(() => ({ default: () => null })),
);

interface Props {
    value: string;
    label: string;
}

/** Dark on light in both colour schemes, as cameras expect. */
export function QrCode({ value, label }: Props): ReactNode {
    return (
        <View accessible role="img" aria-label={label} style={styles.frame}>
            <Suspense>
                <Drawing
                    value={value}
                    size={SIDE}
                    quietZone={space.xxl}
                    color={palettes.light.text}
                    backgroundColor={palettes.light.card}
                />
            </Suspense>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { alignSelf: 'center', width: SIDE, height: SIDE },
});
