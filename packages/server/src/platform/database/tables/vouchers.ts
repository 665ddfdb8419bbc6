import type { GeneratedAlways } from "kysely"
import type { Instant } from "./columns"

export type VoucherTables = {
	vouchers: { id: string; orgId: string; fileId: string }
	voucherEdits: {
		id: GeneratedAlways<number>
		orgId: string
		voucherId: string
		field: string
		oldValue: string | null
		newValue: string | null
		reason: string | null
		userId: string | null
		at: Instant
	}
}
