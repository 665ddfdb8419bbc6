export type Standing = {
	userStatus: "invited" | "active" | "disabled"
	deviceStatus: "pending" | "approved" | "rejected" | "revoked"
	networkAllowed: boolean
}

export type Refusal = "user_disabled" | "device_not_approved" | "ip_blocked"

/** The three checks that follow sign-in, in their order. */
export function refusalFor({ userStatus, deviceStatus, networkAllowed }: Standing): Refusal | null {
	if (userStatus !== "active") {
		return "user_disabled"
	}

	if (deviceStatus !== "approved") {
		return "device_not_approved"
	}

	return networkAllowed ? null : "ip_blocked"
}
