import { size, space } from '@/styles/tokens';
import { CommonActions, useNavigation } from '@react-navigation/native';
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

/** A screen that was opened by its address leads back to the stage's first. */
function useWayBack(): (() => void) | undefined {
    const navigation = useNavigation();
    if (navigation.canGoBack()) return navigation.goBack;
    const state = navigation.getState();
    const name = state?.routeNames[0];
    if (!name || name === state.routes[0]?.name) return undefined;
    return () =>
        navigation.dispatch(CommonActions.reset({ routes: [{ name }] }));
}

export function TopBar({ title, root, actions }: Props): ReactNode {
    const { t } = useTranslation();
    const back = useWayBack();
    return (
        <Inline
            gap="sm"
            wrap={root}
            style={[styles.bar, root && styles.rootBar]}
        >
            {!root && (
                <Inline style={styles.side}>
                    {back && (
                        <IconButton
                            bare
                            icon="chevron-back"
                            label={t('common.back')}
                            onPress={back}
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
    rootBar: { paddingHorizontal: space.xl, alignContent: 'center' },
    side: { minWidth: size.target },
    // If it could also shrink, a phone would never wrap the row.
    rootTitle: { flexGrow: 1, flexShrink: 0, maxWidth: '100%' },
    title: { flex: 1, minWidth: 0 },
});
