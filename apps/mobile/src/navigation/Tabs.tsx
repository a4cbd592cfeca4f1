import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsPatient } from './guards';
import { later } from './later';
import { RouteBoundary } from './RouteBoundary';
import { TabBar } from './TabBar';
import { TabScope } from './TabScope';

export const Tabs = createBottomTabNavigator({
    tabBar: (props) => <TabBar {...props} />,
    screenLayout: ({ children }) => (
        <TabScope>
            <RouteBoundary>{children}</RouteBoundary>
        </TabScope>
    ),
    screenOptions: { headerShown: false },
    groups: {
        Patient: {
            if: useIsPatient,
            screens: {
                Home: { screen: later('HomeScreen'), linking: 'home' },
                Medications: {
                    screen: later('MedicationsScreen'),
                    linking: 'medications',
                },
                Health: { screen: later('HealthLogScreen'), linking: 'health' },
                Education: {
                    screen: later('EducationScreen'),
                    linking: 'education',
                },
            },
        },
        Everyone: {
            screens: {
                Family: { screen: later('FamilyScreen'), linking: 'family' },
                Settings: {
                    screen: later('SettingsScreen'),
                    linking: 'settings',
                },
            },
        },
    },
});
