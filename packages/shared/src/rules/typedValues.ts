import { z } from "zod"
import type { Problem } from "../errors"
import { parseAmount } from "./amounts"
import { parseDate } from "./dates"
import { parseRegistrationNumber } from "./registrationNumber"

/** A schema that takes a value as people type it and gives its one stored form. */
function typed<Value>(
	parse: (text: string) => { value: Value } | { problem: Problem },
	problem: Problem
): z.ZodType<Value, string | number> {
	return z.union([z.string().max(100, problem), z.number()], problem).transform((input, check) => {
		const parsed = parse(String(input))

		if ("value" in parsed) {
			return parsed.value
		}

		check.addIssue({ code: "custom", message: parsed.problem })

		return z.NEVER
	})
}

export const typedDate = typed(parseDate, "date_malformed")
export const typedAmount = typed(parseAmount, "amount_malformed")
export const typedRegistrationNumber = typed(parseRegistrationNumber, "registration_malformed")
