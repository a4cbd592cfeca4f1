import { navigationRef } from '@/lib/navigationRef';
import { queryClient } from '@/lib/queryClient';
import { startInviteLinks } from '@/startup/inviteLinks';
import { expect, test } from '@jest/globals';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Text } from 'react-native';
import { InviteWaiting } from './InviteWaiting';
import { JoinScreen } from './JoinScreen';

jest.mock('@react-native-community/datetimepicker', () => ({}));

const Stack = createNativeStackNavigator();
const Tabs = () => <Text>Tabs</Text>;
const linking = {
    prefixes: ['medication-reminder://'],
    config: { path: 'app', screens: { Join: 'join' } },
};

function App({ hasProfile }: { hasProfile: boolean }) {
    return (
        <QueryClientProvider client={queryClient}>
            <NavigationContainer ref={navigationRef} linking={linking}>
                <Stack.Navigator>
                    {hasProfile ? (
                        <>
                            <Stack.Screen name="Tabs" component={Tabs} />
                            <Stack.Screen name="Join" component={JoinScreen} />
                        </>
                    ) : (
                        <Stack.Screen
                            name="Welcome"
                            component={InviteWaiting}
                        />
                    )}
                </Stack.Navigator>
            </NavigationContainer>
        </QueryClientProvider>
    );
}

test('a link that launches the app waits for a profile, and a later one opens at once', async () => {
    const link = 'medication-reminder://app/join#';
    const listeners: ((event: { url: string }) => void)[] = [];
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`${link}ACDE2345`);
    jest.spyOn(Linking, 'addEventListener').mockImplementation(
        (_, listener) => {
            listeners.push(listener);
            return { remove() {} } as never;
        },
    );
    startInviteLinks();
    render(<App hasProfile={false} />);
    expect(await screen.findByText('You have been invited')).toBeTruthy();

    screen.rerender(<App hasProfile />);
    expect(await screen.findByDisplayValue('ACDE2345')).toBeTruthy();
    fireEvent.press(screen.getByLabelText('Back'));
    expect(navigationRef.getCurrentRoute()?.name).toBe('Tabs');

    act(() => listeners.forEach((hear) => hear({ url: `${link}HJKM6789` })));
    expect(await screen.findByDisplayValue('HJKM6789')).toBeTruthy();
    expect(navigationRef.getRootState()?.routes).toHaveLength(2);
});
