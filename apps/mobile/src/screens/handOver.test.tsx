// The app's adapters and the libraries' own JavaScript, over stand-ins for the
// native modules that answer as their Swift and Kotlin do.
import { DialogHost } from '@/components/ui';
import { pickPhoto } from '@/device/photos/picker';
import { pickFile } from '@/device/pickFile';
import { printer } from '@/device/print';
import { shareFile } from '@/device/shareFile';
import { operatorConfigQuery } from '@/features/catalog/queries';
import { useHotline } from '@/features/hotline/useHotline';
import { sendInvite } from '@/features/sharedByMe/passInvite';
import { answerDanger } from '@/features/vitals/advice';
import { afterEach, describe, expect, test } from '@jest/globals';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import {
    act,
    fireEvent,
    render,
    renderHook,
    screen,
} from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Linking, Share } from 'react-native';
import { toast } from 'sonner-native';

jest.mock('expo-sharing/build/SharingNativeModule', () => ({
    shareAsync: jest.fn(),
}));
jest.mock('expo-print/build/ExponentPrint', () => ({
    print: jest.fn(),
    printToFileAsync: jest.fn(),
}));
jest.mock('expo-image-picker/src/ExponentImagePicker', () => ({
    requestCameraPermissionsAsync: jest.fn(),
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
}));
jest.mock('@/lib/timeZone', () => ({ deviceTimeZone: () => 'Asia/Taipei' }));
jest.mock('expo-clipboard', () => ({ setStringAsync: async () => true }));

const sharing = jest.requireMock<any>('expo-sharing/build/SharingNativeModule');
const printing = jest.requireMock<any>('expo-print/build/ExponentPrint');
const photos = jest.requireMock<any>(
    'expo-image-picker/src/ExponentImagePicker',
);
const files = jest.requireActual<any>(
    '../../../../node_modules/expo-file-system/src/ExpoFileSystem',
).default;

const lastToast = () =>
    jest.mocked(toast.custom).mock.lastCall?.[0].props.message;

function onDisk(name: string, text: string): File {
    const file = new File(Paths.cache, name);
    file.write(text);
    return file;
}

afterEach(() => {
    jest.clearAllMocks();
    jest.useRealTimers();
});

describe('the dialer', () => {
    const noDialer = () =>
        jest
            .mocked(Linking.openURL)
            .mockRejectedValueOnce(new Error('Unable to open URL'));

    test("gets the hotline's bare number, and a tablet shows it instead", async () => {
        jest.useFakeTimers({ now: new Date('2027-03-10T10:00+08:00') });
        const client = new QueryClient();
        client.setQueryData(operatorConfigQuery.queryKey, {
            hotlineNumber: '+1 (800) 555-0199',
        });
        const { result } = renderHook(useHotline, {
            wrapper: (props) => (
                <QueryClientProvider client={client} {...props} />
            ),
        });
        await act(result.current.call);
        expect(Linking.openURL).toHaveBeenCalledWith('tel:+18005550199');
        expect(lastToast()).toBeUndefined();

        noDialer();
        await act(result.current.call);
        expect(lastToast()).toContain('+1 (800) 555-0199');
    });

    test('gets 119 after a dangerous reading, and a tablet says to use a phone', async () => {
        noDialer();
        render(<DialogHost />);
        act(
            () =>
                void answerDanger([
                    {
                        type: 'bp',
                        v1: 200,
                        v2: 130,
                        takenAt: new Date().toISOString(),
                        timeZone: 'Asia/Taipei',
                    },
                ]),
        );
        await act(async () =>
            fireEvent.press(screen.getByRole('button', { name: /119/ })),
        );
        expect(Linking.openURL).toHaveBeenCalledWith('tel:119');
        expect(lastToast()).toContain('Dial 119 on a phone');
    });
});

describe('the share sheet', () => {
    test('gets an invite that leaves LINE for the browser, which is copied if no sheet opens', async () => {
        const share = jest
            .spyOn(Share, 'share')
            .mockResolvedValueOnce({ action: 'dismissedAction' });
        await sendInvite('ACDE2345');
        expect(share.mock.lastCall![0].message).toContain(
            '/app/join?openExternalBrowser=1#ACDE2345',
        );
        expect(lastToast()).toBeUndefined();

        share.mockRejectedValueOnce(new Error('Failed to open share dialog'));
        await sendInvite('ACDE2345');
        expect(lastToast()).toMatch(/copied/);
    });

    test('gets a local file under its Chinese name, as text or as a PDF', async () => {
        const shared = () => {
            const [uri, { mimeType }] = sharing.shareAsync.mock.lastCall;
            const file = new File(uri);
            return [uri.split(':')[0], file.name, mimeType, file.textSync()];
        };
        await shareFile({
            name: '血壓 3月.csv',
            mimeType: 'text/csv',
            text: '120,80',
        });
        expect(shared()).toEqual([
            'file',
            '血壓 3月.csv',
            'text/csv',
            '120,80',
        ]);

        printing.printToFileAsync.mockResolvedValue({
            uri: onDisk('1.pdf', '%PDF').uri,
        });
        await printer.sharePdf!({ html: '<p>120/80</p>', name: '報告' });
        expect(shared()).toEqual([
            'file',
            '報告.pdf',
            'application/pdf',
            '%PDF',
        ]);
    });
});

test('the print dialog opens on A4, also after it was closed unused', async () => {
    const page = { html: '<p>120/80</p>', name: 'report' };
    printing.print.mockRejectedValueOnce(
        new Error('Printing did not complete'),
    );
    await printer.print(page);
    await printer.print(page);
    expect(printing.print.mock.calls).toMatchObject(
        Array(2).fill([{ html: page.html, width: 595, height: 842 }]),
    );
});

describe('the pickers', () => {
    test('give a file with its size and bytes, and nothing when closed', async () => {
        files.pickFileAsync.mockResolvedValueOnce({
            uri: onDisk('bp.csv', '120').uri,
        });
        const picked = (await pickFile())!;
        expect([picked.name, picked.size, [...(await picked.read())]]).toEqual([
            'bp.csv',
            3,
            [49, 50, 48],
        ]);

        files.pickFileAsync.mockRejectedValueOnce(
            new Error('File picking was cancelled'),
        );
        expect(await pickFile()).toBeNull();
    });

    test('give a photo, or tell a refusal, a closed picker and a missing camera apart', async () => {
        const allowCamera = (granted: boolean) =>
            photos.requestCameraPermissionsAsync.mockResolvedValue({ granted });
        allowCamera(false);
        expect(await pickPhoto('camera')).toEqual({ status: 'denied' });
        expect(photos.launchCameraAsync).not.toHaveBeenCalled();

        photos.launchImageLibraryAsync
            .mockResolvedValueOnce({ canceled: true, assets: null })
            .mockResolvedValueOnce({
                canceled: false,
                assets: [{ type: 'image', uri: 'file:///1.jpg' }],
            });
        expect(await pickPhoto('library')).toEqual({ status: 'cancelled' });
        expect(await pickPhoto('library')).toEqual({
            status: 'picked',
            uri: 'file:///1.jpg',
        });

        allowCamera(true);
        photos.launchCameraAsync.mockRejectedValue(
            new Error('No activity to handle the intent'),
        );
        expect(await pickPhoto('camera')).toEqual({ status: 'unavailable' });
    });
});
