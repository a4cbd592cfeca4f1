import { Field } from '@/components/form';
import { Button, IconButton, Inline, Notice, Stack } from '@/components/ui';
import {
    interruptedPhoto,
    pickPhoto,
    type PhotoProblem,
    type PhotoSource,
} from '@/device/photos/picker';
import { radius, space } from '@/styles/tokens';
import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

interface Props {
    /** Whose texts say what the photo is of. */
    area?: 'diary' | 'planEditor';
    uri: string | null;
    onChange: (uri: string | null) => void;
}

export function PhotoField({
    area = 'diary',
    uri,
    onChange,
}: Props): ReactNode {
    const { t } = useTranslation();
    const [problem, setProblem] = useState<PhotoProblem>();
    const recover = useEffectEvent((found: string | undefined) => {
        if (found && !uri) onChange(found);
    });
    useEffect(() => {
        void interruptedPhoto().then((found) => recover(found));
    }, []);

    async function pick(source: PhotoSource): Promise<void> {
        setProblem(undefined);
        const photo = await pickPhoto(source);
        if (photo.status === 'picked') onChange(photo.uri);
        else if (photo.status !== 'cancelled') setProblem(photo.status);
    }

    const openSettings = {
        label: t('diary.photo.openSettings'),
        onPress: () => void Linking.openSettings(),
    };
    return (
        <Field label={t('diary.photo.label')} hint={t('diary.photo.private')}>
            <Stack gap="sm">
                {!!uri && (
                    <View>
                        <Image
                            source={{ uri }}
                            cachePolicy="none"
                            accessibilityLabel={t(`${area}.photo.alt`)}
                            style={styles.photo}
                        />
                        <IconButton
                            icon="close"
                            label={t('diary.photo.remove')}
                            style={styles.remove}
                            onPress={() => onChange(null)}
                        />
                    </View>
                )}
                <Inline wrap gap="sm">
                    <Button
                        grow
                        compact
                        variant="outline"
                        icon="camera-outline"
                        label={t('diary.photo.camera')}
                        onPress={() => pick('camera')}
                    />
                    <Button
                        grow
                        compact
                        variant="outline"
                        icon="image-outline"
                        label={t('diary.photo.library')}
                        onPress={() => pick('library')}
                    />
                </Inline>
                {problem && (
                    <Notice
                        tone="warning"
                        message={t(`${area}.photo.${problem}`)}
                        action={problem === 'denied' ? openSettings : undefined}
                    />
                )}
            </Stack>
        </Field>
    );
}

const styles = StyleSheet.create({
    photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.card },
    remove: { position: 'absolute', top: space.sm, right: space.sm },
});
