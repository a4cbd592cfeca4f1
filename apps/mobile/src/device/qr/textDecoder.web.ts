// A browser's own TextDecoder knows every encoding.
export {};
