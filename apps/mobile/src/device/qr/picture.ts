export interface Size {
    width: number;
    height: number;
}

export interface Region extends Size {
    left: number;
    top: number;
}

/** Four bytes a pixel, as on a canvas. */
export interface Pixels extends Size {
    data: Uint8Array | Uint8ClampedArray;
}

/** A photo that the platform crops and scales, since JavaScript on a phone is too slow for that. */
export interface Picture extends Size {
    read(region: Region, size: Size): Promise<Pixels>;
}
