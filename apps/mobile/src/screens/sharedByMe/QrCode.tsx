import { useOnDemand } from '@/lib/useOnDemand';
import { palettes, size, space } from '@/styles/tokens';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const SIDE = 3 * size.largeTile;

interface Props {
    value: string;
    label: string;
}

/** Dark on light in both colour schemes, as cameras expect. */
export function QrCode({ value, label }: Props): ReactNode {
    // If the library cannot be fetched, the code and the link still serve.
    const { data: library } = useOnDemand(
        'qr',
        () => import('react-native-qrcode-svg'),
    );
    return (
        <View accessible role="img" aria-label={label} style={styles.frame}>
            {library && (
                <library.default
                    value={value}
                    size={SIDE}
                    quietZone={space.xxl}
                    color={palettes.light.text}
                    backgroundColor={palettes.light.card}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { alignSelf: 'center', width: SIDE, height: SIDE },
});
