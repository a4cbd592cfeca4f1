import type { Region, Size } from './picture';

// In a photo of a whole page a code is too small to read, but it shows as a
// patch that is about half ink, where text is mostly paper.

const CELL = 6;
/** In cells: how far to look for bare paper, whose brightness varies with the light. */
const PAPER_REACH = 8;
const DARKEST_SHARE = 0.72;
const LEAST_CONTRAST = 0.12;
const LEAST_CELLS = 12;
/** In cells, for the code's edge and its quiet zone. */
const MARGIN = 4;

interface Grid extends Size {
    values: ArrayLike<number>;
}

function gridOf(
    { width, height }: Size,
    valueAt: (x: number, y: number) => number,
): Grid {
    const values = new Float32Array(width * height);
    for (let y = 0; y < height; y++)
        for (let x = 0; x < width; x++) values[y * width + x] = valueAt(x, y);
    return { width, height, values };
}

/** Beyond the edge it gives 0. */
function at({ width, height, values }: Grid, x: number, y: number): number {
    return x < 0 || y < 0 || x >= width || y >= height
        ? 0
        : values[y * width + x]!;
}

function brightestAlong(grid: Grid, stepX: number, stepY: number): Grid {
    return gridOf(grid, (x, y) => {
        let most = 0;
        for (let step = -PAPER_REACH; step <= PAPER_REACH; step++) {
            const value = at(grid, x + step * stepX, y + step * stepY);
            if (value > most) most = value;
        }
        return most;
    });
}

function inkedCells(gray: Uint8Array, { width, height }: Size): Grid {
    const cells = {
        width: Math.floor(width / CELL),
        height: Math.floor(height / CELL),
    };
    const ranges = new Uint8Array(cells.width * cells.height);
    const means = gridOf(cells, (x, y) => {
        let [sum, least, most] = [0, 255, 0];
        for (let row = y * CELL; row < (y + 1) * CELL; row++)
            for (
                let index = row * width + x * CELL, end = index + CELL;
                index < end;
                index++
            ) {
                const value = gray[index]!;
                sum += value;
                if (value < least) least = value;
                if (value > most) most = value;
            }
        ranges[y * cells.width + x] = most - least;
        return sum / CELL ** 2;
    });
    const paper = brightestAlong(brightestAlong(means, 1, 0), 0, 1);
    // A shadow or a table is dark too, but even.
    return gridOf(cells, (x, y) =>
        Number(
            at(means, x, y) < DARKEST_SHARE * at(paper, x, y) &&
                ranges[y * cells.width + x]! > LEAST_CONTRAST * at(paper, x, y),
        ),
    );
}

/** Only cells among others of their kind, which drops lines of text and rules. */
function solidCells(inked: Grid): Set<number> {
    const solid = new Set<number>();
    for (let y = 0; y < inked.height; y++)
        for (let x = 0; x < inked.width; x++) {
            let around = 0;
            for (let row = y - 1; row <= y + 1; row++)
                around +=
                    at(inked, x - 1, row) +
                    at(inked, x, row) +
                    at(inked, x + 1, row);
            if (around >= 7) solid.add(y * inked.width + x);
        }
    return solid;
}

/** Where codes may be, the most compact and largest first. A region may pass the edge. */
export function denseRegions(gray: Uint8Array, size: Size): Region[] {
    const inked = inkedCells(gray, size);
    const left = solidCells(inked);
    const patches: { region: Region; score: number }[] = [];
    for (const seed of left) {
        const cells = [seed];
        left.delete(seed);
        for (const cell of cells)
            for (const next of [
                cell - 1,
                cell + 1,
                cell - inked.width,
                cell + inked.width,
            ])
                if (left.delete(next)) cells.push(next);
        if (cells.length < LEAST_CELLS) continue;
        const xs = cells
            .map((cell) => cell % inked.width)
            .sort((a, b) => a - b);
        const ys = cells
            .map((cell) => Math.floor(cell / inked.width))
            .sort((a, b) => a - b);
        const [width, height] = [
            xs.at(-1)! - xs[0]! + 1,
            ys.at(-1)! - ys[0]! + 1,
        ];
        patches.push({
            score: cells.length ** 1.5 / Math.max(width, height) ** 2,
            region: {
                left: (xs[0]! - MARGIN) * CELL,
                top: (ys[0]! - MARGIN) * CELL,
                width: (width + 2 * MARGIN) * CELL,
                height: (height + 2 * MARGIN) * CELL,
            },
        });
    }
    return patches
        .sort((a, b) => b.score - a.score)
        .map(({ region }) => region);
}
