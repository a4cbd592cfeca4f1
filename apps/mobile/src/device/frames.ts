/** A phone draws on a thread of its own, and may pause timers at any moment. */
export function afterDrawing(task: () => void): void {
    task();
}
