import { rewind } from "@/locales/en/rewind"

export const trash = {
	title: "Trash",
	search: "Search the trash",
	empty: "The trash is empty",
	emptyHint: {
		one: "What is deleted stays here for 1 day. Vouchers stay for good.",
		other: "What is deleted stays here for %{count} days. Vouchers stay for good."
	},
	emptyFolder: "Nothing is in this folder",
	notHere: "Not in the trash",
	notHereHint: "It was restored or purged, or you have no access to it.",
	folder: "Folder",
	daysLeft: { one: "1 day left", other: "%{count} days left" },
	retained: "Retained",
	retainedHint: "Vouchers are never purged, so this can be restored at any time.",
	retainedFolder: "The vouchers in this folder are never purged. Its other files are kept until %{date}.",
	ordinaryFilesLeft: { one: "Files other than vouchers: 1 day left", other: "Files other than vouchers: %{count} days left" },
	purgedFiles: {
		one: "1 file in it was purged and cannot come back: %{names}",
		other: "%{count} files in it were purged and cannot come back: %{names}"
	},
	noPreview: "This file has no preview. Restore it to open it.",
	originalPlace: "Original place",
	deletedBy: "Deleted by",
	deletedAt: "Deleted on",
	keptUntil: "Kept until",
	size: "Size",
	select: "Select",
	selectFirst: "Select what you want back.",
	restore: "Restore",
	restoreNamed: "Restore %{name}",
	restoreFolder: "Restore the whole folder",
	restoreSelected: { one: "Restore 1 item", other: "Restore %{count} items" },
	deletedOne: "“%{name}” is in the trash",
	deletedMany: "%{count} items are in the trash",
	undo: "Undo",
	filter: {
		anyone: "Anyone",
		when: "When",
		anyTime: "Any time",
		today: "Today",
		yesterday: "Yesterday",
		week: "Last 7 days",
		month: "Last 30 days",
		chooseDates: "Choose dates",
		dateFrom: "From",
		dateTo: "To",
		none: "Nothing in the trash matches these filters.",
		clear: "Clear filters"
	},
	folderGone: {
		title: "The folder is deleted too",
		one: "“%{name}” is in the trash as well.",
		many: "%{count} folders, among them “%{name}”, are in the trash as well.",
		together: "Restore the folder too",
		togetherHint: "Everything in it returns to its original place.",
		alone: "Restore only what I chose",
		aloneHint: "It goes to the top of Files. Only the same people as before can see it."
	},
	restored: {
		title: { one: "Restored 1 item", other: "Restored %{count} items" },
		to: "Restored to “%{folder}”",
		open: "Open",
		movedToRoot: "Its folder is gone, so it is at the top of Files, with that folder's rights.",
		renamed: "Renamed, because its name was in use."
	},
	days: {
		title: "Time in the trash",
		current: { one: "1 day", other: "%{count} days" },
		label: "Days before a deleted item is purged",
		hint: "Also applies to what is in the trash, but brings no purge nearer than %{grace} days from now. Vouchers are never purged.",
		shortenTitle: { one: "1 item in the trash will be purged sooner", other: "%{count} items in the trash will be purged sooner" },
		shortenMessage: "The first goes on %{date}. What is purged cannot come back.",
		shorten: "Shorten"
	},
	versions: {
		title: "Versions",
		number: "Version %{number}",
		restoredFrom: "restored from version %{number}",
		current: "Current",
		older: "Show older versions",
		restoreNumber: "Restore version %{number}",
		restoreThis: "Restore this version",
		question: "Restore version %{number}?",
		explanation: "Its contents become a new version. The current one stays in the list.",
		reason: "Reason",
		restored: "Version restored"
	},
	rewind
}
