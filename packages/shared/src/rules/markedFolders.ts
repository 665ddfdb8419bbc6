import { mapValues } from "es-toolkit/object/mapValues"
import { isPlainObject } from "es-toolkit/predicate/isPlainObject"
import type { RouteName } from "../api/routes"

/** A reply with this header may tell of a folder that is for company networks only, so the app keeps no copy of it. */
export const NO_OFFLINE_COPY = "x-no-offline-copy"

/** These routes tell only of the items that they open, of rows that carry `inMarkedFolder`, or of no file at all. */
export const SAFE_TO_KEEP: RouteName[] = [
	"getMe",
	"getFolder",
	"listChildren",
	"search",
	"listRecents",
	"getFile",
	"listVersions",
	"listShares",
	"listVouchers",
	"getVoucher",
	"listVoucherEdits",
	"listCards",
	"getCard",
	"listCardLinks",
	"listColleagues",
	"listMembers",
	"listGroups",
	"listDevices",
	"listIpRules",
	"getEnforcement"
]

function isMarked(value: unknown): boolean {
	return isPlainObject(value) && (value.inMarkedFolder === true || Object.values(value).some(isMarked))
}

/** A reply without the rows of its lists that lie in a marked folder, or point into one. */
export function withoutMarkedRows(reply: unknown): unknown {
	if (Array.isArray(reply)) {
		return reply.filter(row => !isMarked(row)).map(withoutMarkedRows)
	}

	return isPlainObject(reply) ? mapValues(reply, withoutMarkedRows) : reply
}
