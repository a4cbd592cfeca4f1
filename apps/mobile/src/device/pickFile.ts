import { File } from 'expo-file-system';

export interface PickedFile {
    name: string;
    size: number;
    read(): Promise<Uint8Array>;
}

/** Null if the person backs out. Any type is offered, since apps label a CSV file as they like. */
export async function pickFile(): Promise<PickedFile | null> {
    const { result: file } = await File.pickFileAsync();
    return (
        file && { name: file.name, size: file.size, read: () => file.bytes() }
    );
}
