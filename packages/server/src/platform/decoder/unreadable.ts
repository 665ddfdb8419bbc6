export type UnreadableReason = "damaged" | "too_large" | "no_such_page" | "gave_up"

/** The file cannot be decoded. "gave_up" means that its process ran out of time or memory, or crashed. */
export class UnreadableError extends Error {
	readonly reason: UnreadableReason

	constructor(reason: UnreadableReason, message: string = reason) {
		super(message)

		this.name = "UnreadableError"
		this.reason = reason
	}
}
