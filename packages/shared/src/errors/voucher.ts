export const voucherErrors = {
	already_voucher: [409, "This file is already filed as a voucher."]
} as const

export const voucherProblems = {
	file_empty: "This file is empty (0 bytes), so it cannot be kept as a voucher.",
	date_malformed: "Enter a date such as 2027/1/6.",
	date_future: "The date cannot be after today.",
	date_too_early: "The date cannot be before the year 2000.",
	amount_malformed: "Enter a whole number of yen, 0 or more, such as 5,500.",
	amount_too_large: "The amount can be up to 1,000,000,000,000 yen.",
	registration_malformed: "A registration number is T and 13 digits.",
	range_reversed: "The end of the range comes before its start."
} as const
