import { email } from "@bcs/shared/api/accounts"
import { invalidInput } from "@bcs/shared/errors"
import { InvalidArgumentError, Option } from "commander"
import type { z } from "zod"

/** Reads an option by the API's own rule for it. */
export function parsedBy<Value>(schema: z.ZodType<Value>): (typed: string) => Value {
	return typed => {
		const { data, error } = schema.safeParse(typed)

		if (error) {
			throw new InvalidArgumentError(invalidInput(error.issues).message.replace(/^body: /, ""))
		}

		return data
	}
}

export function adminEmailOption(): Option {
	return new Option("--admin-email <address>", "the administrator's email address").argParser(parsedBy(email)).makeOptionMandatory()
}
