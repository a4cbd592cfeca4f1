import { asPart, keyboardNeedsTap } from '@/device/focus';
import { createStyles } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';
import { NavigationContext } from '@react-navigation/native';
import {
    Fragment,
    use,
    useEffect,
    type PropsWithChildren,
    type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DialogHost } from './Dialog';
import { IconButton } from './IconButton';
import { FormScroll } from './keyboard';
import { Later } from './Later';
import { Overlay } from './Overlay';
import { Inline } from './Stack';
import { Text } from './Text';
import { withdrawUndo } from './Toast';

interface Props extends PropsWithChildren {
    title: string;
    onClose: () => void;
    /** Buttons with `grow`, side by side. */
    footer?: ReactNode;
    /** Full height, so that a search field stays still as its list shrinks. */
    tall?: boolean;
    /** As on a `Screen`. */
    opensKeyboard?: boolean;
}

/** Open for as long as it is rendered. */
export function Sheet({
    title,
    onClose,
    footer,
    tall,
    opensKeyboard,
    children,
}: Props): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const { bottom } = useSafeAreaInsets();
    const navigation = use(NavigationContext);
    // A link, a notification or a browser's Back would leave it over another screen.
    useEffect(
        () => navigation?.addListener('blur', () => onClose()),
        [navigation, onClose],
    );
    useEffect(() => {
        // Only there does a toast lie over a sheet.
        if (Platform.OS === 'ios') withdrawUndo();
    }, []);
    const Rest = opensKeyboard && keyboardNeedsTap ? Fragment : Later;
    return (
        <Overlay label={title} align="flex-end" onClose={onClose}>
            <View
                {...asPart('frame')}
                style={[
                    styles.sheet,
                    tall && styles.tall,
                    { paddingBottom: bottom + space.lg },
                ]}
            >
                <View style={styles.handle} />
                <Inline style={styles.head}>
                    <Text role="heading" variant="barTitle">
                        {title}
                    </Text>
                    <IconButton
                        bare
                        icon="close"
                        label={t('common.close')}
                        onPress={onClose}
                    />
                </Inline>
                <Rest>
                    <FormScroll contentContainerStyle={styles.body}>
                        {children}
                    </FormScroll>
                    {footer && (
                        <Inline
                            wrap
                            {...asPart('footer')}
                            style={styles.footer}
                        >
                            {footer}
                        </Inline>
                    )}
                </Rest>
            </View>
            <DialogHost />
        </Overlay>
    );
}

const useStyles = createStyles((colors) => ({
    sheet: {
        flexShrink: 1,
        backgroundColor: colors.card,
        borderTopLeftRadius: radius.sheet,
        borderTopRightRadius: radius.sheet,
    },
    tall: { flexGrow: 1 },
    handle: {
        alignSelf: 'center',
        width: size.tile,
        height: space.xs,
        marginTop: space.sm,
        borderRadius: radius.pill,
        backgroundColor: colors.border,
    },
    head: {
        justifyContent: 'space-between',
        paddingLeft: space.xl,
        paddingRight: space.sm,
        marginBottom: space.sm,
        borderBottomWidth: size.hairline,
        borderColor: colors.border,
    },
    body: {
        gap: space.md,
        paddingHorizontal: space.xl,
        paddingVertical: space.sm,
    },
    footer: { paddingHorizontal: space.xl, paddingTop: space.md },
}));
