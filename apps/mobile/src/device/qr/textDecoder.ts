// The QR library asks for these two encodings as it loads, and a phone's
// TextDecoder refuses all but UTF-8. Only ASCII is read from a code, so what
// they decode to does not matter.
const UNNEEDED = ['gb2312', 'shift-jis'];

globalThis.TextDecoder = class extends TextDecoder {
    constructor(label = 'utf-8', options?: TextDecoderOptions) {
        const unneeded = UNNEEDED.includes(label);
        super(unneeded ? 'utf-8' : label, unneeded ? undefined : options);
    }
};
