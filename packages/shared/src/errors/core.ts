export const coreErrors = {
	invalid: [400, "Some of the input is not valid."],
	link_expired: [400, "This link has expired or was already used. Ask for a new one."],
	unauthenticated: [401, "Sign in to continue."],
	user_disabled: [403, "This account is disabled. Ask your administrator."],
	device_not_approved: [403, "An administrator has not approved this device."],
	ip_blocked: [403, "Access from this network is not allowed"],
	forbidden: [403, "You do not have the right to do this."],
	not_found: [404, "This does not exist, or you have no access to it."],
	stale: [409, "Someone changed this in the meantime. Reload it and try again."],
	would_lock_out: [409, "This would leave no administrator able to get in."],
	name_taken: [409, "This name is already in use here."],
	email_taken: [409, "An account with this email address already exists."],
	built_in: [409, "This is built in, and cannot be moved or deleted."],
	wrong_state: [409, "This cannot be done in its present state. Reload and look again."],
	move_into_itself: [409, "A folder cannot be moved into itself, or into a folder that takes its rights from it."],
	too_deep: [409, "Folders cannot be nested more than 64 deep."],
	too_large: [413, "This is too large. A file can be up to 2 GB."],
	range_not_satisfiable: [416, "The requested range lies outside the file."],
	rate_limited: [429, "Too many attempts. Wait a few minutes and try again."],
	internal: [500, "Something went wrong on the server. Try again."],
	unavailable: [503, "The server cannot be used just now. Try again shortly."],
	storage_full: [507, "The server's storage is full. Contact support."]
} as const

export const coreProblems = {
	required: "This is required.",
	malformed: "This is not in the expected form.",
	too_long: "This is too long.",
	control_characters: "This cannot contain control characters.",
	name_too_long: "A name can have up to 255 characters.",
	name_slash: 'A name cannot contain "/".',
	name_dots: 'A name cannot be "." or "..".',
	email_malformed: "Enter an email address such as name@example.co.jp.",
	password_short: "A password needs 12 characters or more.",
	password_wrong: "The password is wrong.",
	reason_required: "Give a reason: it is kept in the voucher's history."
} as const
