import { asPart, keyboardNeedsTap, useArrival } from '@/device/focus';
import { createStyles } from '@/styles/theme';
import { size, space, type Space } from '@/styles/tokens';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
    Fragment,
    use,
    useRef,
    useState,
    type PropsWithChildren,
    type ReactNode,
    type Ref,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScroll, type Scroller } from './keyboard';
import { KeyboardStickyView } from './keyboardViews';
import { Later } from './Later';
import { TopBar } from './TopBar';

interface Props extends PropsWithChildren {
    ref?: Ref<Scroller>;
    /** Also names a browser's page. */
    title?: string;
    /** Icon buttons at the right of the top bar. */
    actions?: ReactNode;
    /** In place of the top bar. */
    header?: ReactNode;
    /** Stays in view, above the keyboard. Enter in a browser's field presses its last button. */
    footer?: ReactNode;
    /** False hands all the room, without a gutter, to a list that scrolls by itself. */
    scroll?: boolean;
    gutter?: Space;
    /** Drawn whole at once in Safari, which opens its keyboard only during the tap. */
    opensKeyboard?: boolean;
}

/** The frame of every screen: safe areas, top bar and scrolling. */
export function Screen({
    ref,
    title,
    actions,
    header,
    footer,
    scroll = true,
    gutter = 'xl',
    opensKeyboard,
    children,
}: Props): ReactNode {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const tabBarHeight = use(BottomTabBarHeightContext);
    const inTabs = tabBarHeight !== undefined;
    const [footerHeight, setFooterHeight] = useState(0);
    const frame = useRef<View>(null);
    useArrival(frame, title);
    // A screen answers with its top bar, and then draws the rest.
    const Rest =
        title && !header && !(opensKeyboard && keyboardNeedsTap)
            ? Later
            : Fragment;
    const sides = { paddingHorizontal: space[gutter] };
    return (
        <View
            ref={frame}
            {...asPart('frame')}
            style={[
                styles.page,
                {
                    paddingTop: insets.top,
                    paddingBottom: inTabs ? 0 : insets.bottom,
                },
            ]}
        >
            {header ??
                (title !== undefined && (
                    <TopBar title={title} root={inTabs} actions={actions} />
                ))}
            <Rest>
                {scroll ? (
                    <FormScroll
                        ref={ref}
                        footerHeight={footer ? footerHeight : 0}
                        contentContainerStyle={[styles.content, sides]}
                    >
                        {children}
                    </FormScroll>
                ) : (
                    <View style={styles.fill}>{children}</View>
                )}
                {footer && (
                    <KeyboardStickyView
                        {...asPart('footer')}
                        offset={{ opened: tabBarHeight ?? insets.bottom }}
                        style={[styles.footer, sides]}
                        onLayout={({ nativeEvent }) =>
                            setFooterHeight(nativeEvent.layout.height)
                        }
                    >
                        {footer}
                    </KeyboardStickyView>
                )}
            </Rest>
        </View>
    );
}

const useStyles = createStyles((colors) => ({
    page: { flex: 1, backgroundColor: colors.page },
    fill: { flex: 1 },
    content: {
        flexGrow: 1,
        gap: space.md,
        paddingTop: space.sm,
        paddingBottom: space.xxl + space.sm,
    },
    footer: {
        gap: space.sm,
        paddingVertical: space.md,
        borderTopWidth: size.hairline,
        borderColor: colors.border,
        backgroundColor: colors.page,
    },
}));
