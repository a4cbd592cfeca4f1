/** A fault that the operator can mend. Its message is printed as it is. */
export class StartupError extends Error {}
