/** Stored bytes are missing or are not the ones that were written. */
export class DamagedObjectError extends Error {
	readonly what: string

	constructor(what: string, options?: ErrorOptions) {
		super(`A stored object is damaged: ${what}.`, options)

		this.name = "DamagedObjectError"
		this.what = what
	}
}
