export const previewErrors = {
	preview_too_large: [413, "This file is too large to preview. Download it to open it."],
	no_preview: [415, "This kind of file has no preview. Download it to open it."],
	unreadable: [422, "This file could not be read. It may be damaged or protected by a password."]
} as const

export const previewProblems = {
	date_ambiguous: "Start with the year in four digits or with its era, such as 2027/1/6 or 令和9年1月6日.",
	date_impossible: "There is no such day in the calendar."
} as const
