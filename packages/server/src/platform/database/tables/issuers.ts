export type IssuerTables = {
	invoiceIssuers: {
		/** Without its T. */
		number: number
		name: string | null
		tradeName: string | null
		status: "registered" | "cancelled" | "expired" | "deleted"
		endedOn: string | null
		updatedOn: string
	}
	issuerImports: { updatedOn: string }
}
