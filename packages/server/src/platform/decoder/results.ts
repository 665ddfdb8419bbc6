export type DocumentType = "invoice" | "receipt" | "quote" | "contract"

/** What is doubtful is null, with its plausible readings among the alternatives. */
export type VoucherReading = {
	txDate: string | null
	amountYen: number | null
	counterparty: string | null
	/**
	 * When the counterparty is not simply the holder of the registration number: a chain's brand, whose shop may be a franchisee's,
	 * or the addressee of a document that the company itself issued.
	 */
	counterpartyRole?: "brand" | "addressee"
	docType: DocumentType | null
	registrationNumber: string | null
	/** The issuer's, in digits only. */
	phoneNumbers: string[]
	/** Best first, without the value proposed. */
	alternatives: { txDate: string[]; amountYen: number[]; counterparty: string[] }
}

/** `today` is the day in Japan. `ownNames` are those of the company that keeps the voucher. */
export type ReadingOptions = { today: string; ownNames?: string[] }

export type CardReading = Record<"personName" | "company" | "department" | "title" | "email" | "phone", string | null>

/** `bornDigital` is false for a picture, and for a PDF that is only pictures of pages. Only pictures are judged: other pages pass. */
export type ScanQuality = { bornDigital: boolean; lowResolution: boolean; colour: boolean }

export type RenderedPage = { image: Buffer; mime: string; pageCount: number }

export type RecognitionOperations = {
	readVoucher: (bytes: Buffer, options: ReadingOptions) => Promise<VoucherReading>
	readCard: (bytes: Buffer) => Promise<CardReading>
	inspectScan: (bytes: Buffer) => Promise<ScanQuality>
}
