export type DocumentType = "invoice" | "receipt" | "quote" | "contract"

/** What is doubtful is null, with its plausible readings among the alternatives. */
export type VoucherReading = {
	txDate: string | null
	amountYen: number | null
	counterparty: string | null
	docType: DocumentType | null
	registrationNumber: string | null
	/** The issuer's, in digits only. */
	phoneNumbers: string[]
	/** Best first, without the value proposed. */
	alternatives: { txDate: string[]; amountYen: number[]; counterparty: string[] }
}

export type CardReading = Record<"personName" | "company" | "department" | "title" | "email" | "phone", string | null>

/** A PDF that is born digital has no image quality to judge, and passes on both counts. */
export type ScanQuality = { bornDigital: boolean; lowResolution: boolean; colour: boolean }

export type RenderedPage = { image: Buffer; mime: string; pageCount: number }

export type RecognitionOperations = {
	readVoucher: (bytes: Buffer, options: { today: string }) => Promise<VoucherReading>
	readCard: (bytes: Buffer) => Promise<CardReading>
	inspectScan: (bytes: Buffer) => Promise<ScanQuality>
}
