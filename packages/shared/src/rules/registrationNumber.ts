export type ParsedRegistrationNumber = { value: string } | { problem: "registration_malformed" }

/** An invoice issuer's registration number, stored as T and 13 digits. It is often printed in groups, or typed without its T. */
export function parseRegistrationNumber(text: string): ParsedRegistrationNumber {
	const digits = /^T?(\d{13})$/i.exec(text.normalize("NFKC").replace(/[\sー‐‑–—―−-]/g, ""))?.[1]

	return digits ? { value: `T${digits}` } : { problem: "registration_malformed" }
}

/** The first digit checks the other twelve. Passing does not prove that the issuer is registered. */
export function hasValidCheckDigit(registrationNumber: string): boolean {
	const [check, ...digits] = Array.from(registrationNumber.slice(1), Number)
	const sum = digits.reduce((total, digit, index) => total + digit * (index % 2 === 0 ? 2 : 1), 0)

	return check === 9 - (sum % 9)
}
