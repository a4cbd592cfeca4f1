import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { fileToShare } from './shareFile';

export interface Printable {
    /** A whole page that loads nothing. */
    html: string;
    /** The file's name, without an ending. */
    name: string;
}

export interface Printer {
    print: (page: Printable) => Promise<void>;
    /** Absent in a browser, whose print dialog saves the PDF. */
    sharePdf?: (page: Printable) => Promise<void>;
}

// In points. iOS ignores the page's own @page margins, and Android these.
const A4 = {
    width: 595,
    height: 842,
    margins: { top: 34, right: 34, bottom: 34, left: 34 },
};

/** iOS reports a print dialog that was closed unused as an error. */
function wasDismissed(error: unknown): boolean {
    return String(error).includes('Printing did not complete');
}

export const printer: Printer = {
    async print({ html }) {
        try {
            await printAsync({ html, ...A4 });
        } catch (error) {
            if (!wasDismissed(error)) throw error;
        }
    },

    async sharePdf({ html, name }) {
        const { uri } = await printToFileAsync({ html, ...A4 });
        const pdf = fileToShare(`${name}.pdf`);
        await new File(uri).move(pdf);
        await shareAsync(pdf.uri, {
            mimeType: 'application/pdf',
            UTI: 'com.adobe.pdf',
            dialogTitle: name,
        });
    },
};
