import { EducationScreen } from '@/screens/education/EducationScreen';
import { HealthLogScreen } from '@/screens/health/HealthLogScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { MedicationsScreen } from '@/screens/medications/MedicationsScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { FamilyScreen } from '@/screens/sharedWithMe/FamilyScreen';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsPatient } from './guards';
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
                Home: { screen: HomeScreen, linking: 'home' },
                Medications: {
                    screen: MedicationsScreen,
                    linking: 'medications',
                },
                Health: { screen: HealthLogScreen, linking: 'health' },
                Education: { screen: EducationScreen, linking: 'education' },
            },
        },
        Everyone: {
            screens: {
                Family: { screen: FamilyScreen, linking: 'family' },
                Settings: { screen: SettingsScreen, linking: 'settings' },
            },
        },
    },
});
