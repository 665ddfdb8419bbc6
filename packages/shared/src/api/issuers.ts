import { z } from "zod"
import { plainDate } from "./common"

/** What the tax agency's register of invoice issuers says of a registration number. */
export const issuer = z.object({
	/** A registration is cancelled (取消) by the agency, and expires (失効) when its holder withdraws or closes. */
	status: z.enum(["registered", "cancelled", "expired", "not_found"]),
	/** The agency's files leave out the names of sole proprietors. */
	name: z.string().nullable(),
	tradeName: z.string().nullable(),
	/** The first day without the registration. It may lie ahead. */
	endedOn: plainDate.nullable(),
	/** The day of the latest change in the files that the operator has loaded. */
	asOf: plainDate
})

export type Issuer = z.infer<typeof issuer>
