import { z } from "zod"
import { ApiError } from "../errors"

const fieldValue = z.union([z.string(), z.number(), z.boolean(), z.null()])

export type FieldValue = z.infer<typeof fieldValue>
export type FieldValues<Field extends string> = Partial<Record<Field, FieldValue>>

/** What a 409 `stale` holds when `expected` was not met. */
export const conflictDetails = z.object({ conflicts: z.array(z.string()), current: z.record(z.string(), z.unknown()) })

/** A request's `expected`: the values that its sender last read, for the fields that it changes. */
export function expectedValues<const Field extends string>(
	fields: Field[]
): z.ZodOptional<z.ZodType<FieldValues<Field>, FieldValues<Field>>> {
	return z.partialRecord(z.enum(fields), fieldValue).optional() as z.ZodOptional<z.ZodType<FieldValues<Field>, FieldValues<Field>>>
}

/** An emptied field is stored as null, and typed as "". */
export function isSameValue(first: unknown, second: unknown): boolean {
	return (first ?? "") === (second ?? "")
}

/**
 * Refuses a change to a field that someone else has since set to another value. Call it under the lock that the write takes.
 * `current` goes into the refusal, so it must hold only what the caller may see.
 */
export function requireNoConflict<Field extends string>(
	current: NoInfer<Record<Field, FieldValue>>,
	wanted: NoInfer<FieldValues<Field>> & { expected?: FieldValues<Field> }
): void {
	const conflicts = (Object.keys(wanted.expected ?? {}) as Field[]).filter(
		field => wanted[field] !== undefined && ![wanted.expected?.[field], wanted[field]].some(value => isSameValue(value, current[field]))
	)

	if (conflicts.length > 0) {
		throw new ApiError("stale", { conflicts, current })
	}
}
