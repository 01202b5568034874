/** A fault in the operator's files. The script prints its message without a stack trace. */
export class InputError extends Error {}
