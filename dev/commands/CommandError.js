/** A failure that its message explains, which is printed without a stack trace. */
export class CommandError extends Error {}
