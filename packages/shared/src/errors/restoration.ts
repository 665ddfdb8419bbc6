export const restorationErrors = {
	device_held: [403, "Changes from this device are on hold until an administrator has looked at an alert. You can still open files."],
	being_purged: [409, "Its time in the trash has run out, and it is being purged. Vouchers in it can be restored in a few minutes."],
	rewind_too_large: [413, "More than 200,000 items have changed since then. Rewind one subfolder or one member at a time."]
} as const

export const restorationProblems = {
	too_many_items: "Up to 1,000 items can be restored at once.",
	trash_days_range: "Enter a number of days from 1 to 3,650.",
	too_many_excepted: "Up to 10,000 items can be left out of a rewind.",
	time_malformed: "Enter a time such as 14:05.",
	moment_in_future: "Choose a moment in the past."
} as const
