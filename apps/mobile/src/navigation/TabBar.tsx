import { Icon, Text, Touchable, type IconName } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { createStyles } from '@/styles/theme';
import { radius, shadow, size, space } from '@/styles/tokens';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useIsPatient } from './guards';

const ICONS = {
    Home: 'home',
    Medications: 'capsule',
    Health: 'pulse',
    Education: 'book',
    Family: 'people',
    Settings: 'settings',
} satisfies Record<string, IconName>;
type TabName = keyof typeof ICONS;

/** The width that five labels need at the usual text size. */
const LABELS_WIDTH = { en: 320, 'zh-TW': 180 };

export function TabBar({
    state,
    navigation,
    insets,
}: BottomTabBarProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const isPatient = useIsPatient();
    const width = Math.min(useWindowDimensions().width, size.column);
    const maxScale = Math.max(1, width / LABELS_WIDTH[useLanguage()]);
    // A patient reaches the family's records by the switch on Home.
    const tabFor = (name?: string): TabName =>
        isPatient && name === 'Family' ? 'Home' : (name as TabName);
    const current = tabFor(state.routeNames[state.index]);

    function open(name: TabName): void {
        const target = state.routes.find((route) => route.name === name)?.key;
        navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
        navigation.navigate(name);
    }

    return (
        <View
            role="tablist"
            style={[styles.bar, { paddingBottom: insets.bottom }]}
        >
            {[...new Set(state.routeNames.map(tabFor))].map((name) => {
                const selected = name === current;
                const color = selected ? 'primary' : 'hint';
                return (
                    <Touchable
                        key={name}
                        role="tab"
                        aria-selected={selected}
                        style={styles.tab}
                        onPress={() => open(name)}
                    >
                        {name === 'Health' ? (
                            <View
                                style={[
                                    styles.lifted,
                                    selected && styles.liftedOn,
                                ]}
                            >
                                <Icon
                                    name={ICONS[name]}
                                    color={selected ? 'onSolid' : color}
                                />
                            </View>
                        ) : (
                            <Icon name={ICONS[name]} color={color} />
                        )}
                        <Text
                            variant="caption"
                            color={color}
                            center
                            maxScale={maxScale}
                            style={styles.label}
                        >
                            {t(`common.tabs.${name}`)}
                        </Text>
                        <View
                            style={[styles.marker, selected && styles.markerOn]}
                        />
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = createStyles((colors) => ({
    bar: {
        flexDirection: 'row',
        backgroundColor: colors.card,
        borderTopWidth: size.hairline,
        borderColor: colors.border,
    },
    tab: {
        flexGrow: 1,
        minWidth: size.target,
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: space.xxs,
        paddingTop: space.sm,
        paddingBottom: space.xs,
    },
    lifted: {
        width: size.target + space.xs * 2,
        height: size.target + space.xs * 2,
        marginTop: -space.xxl - space.xxs,
        marginBottom: -space.xxs,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.group,
        borderWidth: space.xs,
        borderColor: colors.card,
        backgroundColor: colors.track,
        boxShadow: shadow.card,
    },
    liftedOn: { backgroundColor: colors.primary },
    label: { letterSpacing: -0.3 },
    marker: { width: space.xl, height: space.xxs, borderRadius: radius.pill },
    markerOn: { backgroundColor: colors.primary },
}));
