import type { Alternatives, Difference, Voucher, VoucherAttributes, VoucherEdit, VoucherField } from "@bcs/shared/api/vouchers"
import type { ColumnType, Generated, GeneratedAlways } from "kysely"
import type { Instant, OptionalInstant } from "./columns"

export type VoucherTables = {
	vouchers: VoucherAttributes & {
		id: string
		orgId: string
		fileId: string
		submittedBy: string
		savedAt: Instant
		scopeId: string
		inMarkedFolder: GeneratedAlways<boolean>
		deleted: Generated<boolean>
		confirmed: GeneratedAlways<boolean>
		checked: Generated<boolean>
		searchCounterparty: string | null
		searchLedgerRef: string | null
		searchMemo: string | null
		sha256: string
		revision: Generated<number>
		confirmedAt: OptionalInstant
		confirmedBy: string | null
		ocrStatus: Voucher["ocrStatus"]
		typeChosen: boolean
		sourceChosen: Generated<boolean>
		replaced: Generated<boolean>
		differences: ColumnType<Difference[], never, string>
		proposed: Generated<VoucherField[]>
		alternatives: ColumnType<Alternatives | null, never, string | null>
		phone: string | null
		lowResolution: Generated<boolean>
		notColour: Generated<boolean>
	}
	missingOriginals: { versionId: string; orgId: string; voucherId: string; number: number }
	voucherEdits: {
		id: GeneratedAlways<number>
		orgId: string
		voucherId: string
		field: VoucherEdit["field"]
		oldValue: string | null
		newValue: string | null
		reason: string | null
		userId: string | null
		at: Instant
	}
}
