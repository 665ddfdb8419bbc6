import { OFFICE, type Client } from "./client"
import { ELSEWHERE } from "./networks"
import { startCompany } from "./server"

export const LOCKED = "403 company_network_required"

export const mark = (admin: Client, folder: { id: string }, companyNetworksOnly = true) =>
	admin.patch(`/folders/${folder.id}`, { companyNetworksOnly })

/** A company with the restriction off, whose Shared/HR/Payroll opens only at the office. */
export async function startCompanyWithPayroll() {
	const company = await startCompany()
	const { admin, member } = company
	const office = await admin.post("/ip-rules", { cidr: OFFICE, label: "Office" })
	const hr = await admin.createFolder("HR", admin.shared)
	const payroll = await mark(admin, await admin.createFolder("Payroll", hr))

	return { ...company, office, hr, payroll, away: member.from(ELSEWHERE), adminAway: admin.from(ELSEWHERE) }
}
