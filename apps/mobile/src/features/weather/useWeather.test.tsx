import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook, waitFor } from '@testing-library/react-native';

jest.mock('@tanstack/react-query', () => ({
    ...jest.requireActual<object>('@tanstack/react-query'),
    useQuery: () => ({ dataUpdatedAt: Date.now() }),
    useMutation: () => ({}),
}));

// The bundle runs a module at its first use, so the card is drawn before storage answers.
test('the card asks for a place only once it is known that none is stored', async () => {
    let answer = (_stored: null) => {};
    const stored = new Promise<null>((resolve) => (answer = resolve));
    jest.mocked(AsyncStorage.getItem).mockReturnValue(stored);
    const { useWeather } = await import('./useWeather');

    const { result } = renderHook(useWeather);
    expect(result.current.needsPlace).toBe(false);
    answer(null);
    await waitFor(() => expect(result.current.needsPlace).toBe(true));
});
