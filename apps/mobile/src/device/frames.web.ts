/** Long enough for the screen to answer a press, and too short to notice. */
const DRAWING_MS = 100;

/** A browser draws on the script's thread, so slow work waits its turn. */
export function afterDrawing(task: () => void): void {
    setTimeout(task, DRAWING_MS);
}
