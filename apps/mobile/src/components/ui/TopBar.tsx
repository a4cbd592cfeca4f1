import { size, space } from '@/styles/tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { Inline } from './Stack';
import { Text } from './Text';

interface Props {
    title: string;
    /** A tab's own screen: a large title and no way back. */
    root: boolean;
    actions?: ReactNode;
}

export function TopBar({ title, root, actions }: Props): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Inline
            gap="sm"
            wrap={root}
            style={[styles.bar, root && styles.rootBar]}
        >
            {!root && (
                <Inline style={styles.side}>
                    {navigation.canGoBack() && (
                        <IconButton
                            bare
                            icon="chevron-back"
                            label={t('common.back')}
                            onPress={navigation.goBack}
                        />
                    )}
                </Inline>
            )}
            <Text
                role={title ? 'heading' : undefined}
                variant={root ? 'title' : 'barTitle'}
                center={!root}
                style={root ? styles.rootTitle : styles.title}
            >
                {title}
            </Text>
            <Inline gap="sm" style={!root && styles.side}>
                {actions}
            </Inline>
        </Inline>
    );
}

const styles = StyleSheet.create({
    bar: { minHeight: size.target + space.lg, padding: space.sm },
    rootBar: { paddingHorizontal: space.xl },
    side: { minWidth: size.target },
    rootTitle: { flexGrow: 1 },
    title: { flex: 1, minWidth: 0 },
});
