import { parseRegistrationNumber } from "@bcs/shared/rules/registrationNumber"
import { useEffect, useState } from "react"
import { useWatch } from "react-hook-form"
import type { VoucherEditor } from "@/features/vouchers/hooks/useVoucherEditor"
import { useCounterparties } from "@/features/vouchers/vouchers.queries"
import { useWhyUnavailable } from "@/ui/controls/actions"

const TYPING_PAUSE_MS = 200

/** The name most used with the form's registration number, and then the names in use that contain what has been typed. */
export function useNameSuggestions({ form, voucher, availability }: VoucherEditor): string[] {
	const [name, number] = useWatch({ control: form.control, name: ["counterparty", "registrationNumber"] })
	const canEdit = useWhyUnavailable(availability) === null
	const typed = name === voucher.counterparty ? "" : name.trim()
	const [q, setQ] = useState("")
	const parsed = parseRegistrationNumber(number)
	const matching = useCounterparties(canEdit && q !== "" && { q })
	const sameNumber = useCounterparties(canEdit && "value" in parsed && { registrationNumber: parsed.value })
	const timesUsed = sameNumber.find(other => other.name === name)?.count ?? 0

	useEffect(() => {
		const timer = setTimeout(() => setQ(typed), TYPING_PAUSE_MS)

		return () => clearTimeout(timer)
	}, [typed])

	return [...sameNumber.slice(0, 1).filter(usual => usual.count > timesUsed), ...(typed ? matching : [])].map(used => used.name)
}
