import { isRefusal } from '@/api/errors';
import { i18n, type Area } from '@/i18n';
import { errorText } from '@/i18n/reasons';
import { navigationRef, openSignIn } from '@/lib/navigationRef';
import { useSession } from '@/stores/session';
import { createStyles, useTextScale } from '@/styles/theme';
import { radius, shadow, size, space } from '@/styles/tokens';
import { SECOND } from '@medication-reminder/core';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { create } from 'zustand';
import { Button } from './Button';
import { confirm } from './Dialog';
import { Icon } from './Icon';
import { Inline } from './Stack';
import { Text } from './Text';
import { followTimeToAct, timeToAct } from './timeToAct';
import { toast, Toaster } from './toaster';
import { useAnnouncement } from './useAnnouncement';

interface Options {
    failed?: boolean;
    onUndo?: () => void;
    /** For a list that is marked row by row, where Undo would lie on the next row's button. */
    atTop?: boolean;
}

const useLatest = create<Options>(() => ({}));

/** Undo belongs where the save was made. Elsewhere it would seem to undo something else. */
export function withdrawUndo(): void {
    const { onUndo, atTop } = useLatest.getState();
    if (onUndo || atTop) toast.dismiss();
}

/** Shows one toast at a time, long enough for a slow reader to undo. */
export function showToast(message: string, options: Options = {}): void {
    // A phone's keyboard would cover it.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    toast.dismiss();
    useLatest.setState(options, true);
    toast.custom(<Toast message={message} {...options} />, {
        duration: options.onUndo || options.failed ? timeToAct() : 4 * SECOND,
    });
}

async function offerSignIn(): Promise<void> {
    const agreed = await confirm({
        icon: 'key',
        tone: 'warning',
        title: i18n.t('account.expired.title'),
        message: i18n.t('account.expired.why'),
        confirmLabel: i18n.t('account.signIn.submit'),
    });
    if (agreed) openSignIn();
}

/** Words anything thrown, with an area's own errors before the common ones. */
export function showError(error: unknown, area?: Area): void {
    if (isRefusal(error, 'signed_out') && useSession.getState().expired)
        void offerSignIn();
    else showToast(errorText(error, area), { failed: true });
}

function Toast({
    message,
    failed,
    onUndo,
}: Options & { message: string }): ReactNode {
    const styles = useStyles();
    const flexBasis = size.target * 3 * useTextScale();
    useAnnouncement(message);
    return (
        <Inline wrap role={failed ? 'alert' : 'status'} style={styles.toast}>
            <Inline style={[styles.words, { flexBasis }]}>
                <Icon
                    name={failed ? 'alert-circle' : 'checkmark-circle'}
                    color={failed ? 'danger' : 'success'}
                />
                <Text variant="rowTitle" style={styles.message}>
                    {message}
                </Text>
            </Inline>
            {onUndo && (
                <Button
                    compact
                    variant="tinted"
                    label={i18n.t('common.undo')}
                    onPress={() => {
                        toast.dismiss();
                        onUndo();
                    }}
                />
            )}
        </Inline>
    );
}

/** With the library's own, VoiceOver reaches nothing else while a toast shows. */
function OverEverything({ children }: PropsWithChildren): ReactNode {
    return (
        <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
            {children}
        </FullWindowOverlay>
    );
}

const hasBackButton = (): boolean =>
    navigationRef.isReady() && !!navigationRef.getRootState()?.index;

export function ToastHost(): ReactNode {
    const atTop = useLatest((options) => options.atTop);
    useEffect(() => followTimeToAct(), []);
    const { top, bottom } = useSafeAreaInsets();
    // At the bottom it is clear of the tab bar and of a form's Save button.
    // At the top it is clear of Back.
    const offset = atTop
        ? top + (hasBackButton() ? size.target + space.lg : space.xs)
        : bottom + size.largeTile + space.lg;
    return (
        <Toaster
            position={atTop ? 'top-center' : 'bottom-center'}
            offset={offset}
            ToasterOverlayWrapper={
                Platform.OS === 'ios' ? OverEverything : undefined
            }
            visibleToasts={1}
            swipeToDismissDirection="left"
        />
    );
}

const useStyles = createStyles((colors) => ({
    toast: {
        justifyContent: 'flex-end',
        alignContent: 'center',
        rowGap: space.xs,
        minHeight: size.control,
        marginHorizontal: space.lg,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        borderRadius: radius.card,
        borderWidth: size.border,
        borderColor: colors.inputBorder,
        backgroundColor: colors.card,
        boxShadow: shadow.raised,
    },
    // If it could also shrink, a phone would never wrap the row.
    words: { flexGrow: 1 },
    message: { flex: 1 },
}));
