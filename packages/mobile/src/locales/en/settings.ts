export const settings = {
	title: "Settings",
	more: "More",
	administrator: "Administrator",
	adminSection: "Admin",
	language: "Language",
	renameDevice: "Rename this device",
	deviceNameHint: "Administrators see it in the list of devices.",
	changePassword: "Change password",
	currentPassword: "Current password",
	passwordMessage: "You stay signed in here, and are signed out on your other devices.",
	passwordChanged: "Password changed",
	signOutTitle: "Sign out?",
	signOutMessage: "Saved lists and downloads are removed from the app. Scans not yet sent are kept until you sign in again.",
	ip: "Your IP address",
	version: "App version",
	usage: {
		title: "Storage",
		used: "%{used} used",
		usedOf: "%{used} of %{quota} used",
		nearlyFull: "Your company has used over 90% of its storage. Uploads stop when it is full. Contact support for more.",
		see: "See what uses it",
		files: "Files",
		vouchers: "Vouchers",
		cards: "Business cards",
		earlierVersions: "Earlier versions",
		trash: "Trash"
	},
	support: {
		title: "Contact support",
		intro: "Support will reply to %{email}.",
		subject: "Subject",
		message: "Message",
		hint: "Say what you did and what happened. Never include your password.",
		send: "Send",
		sent: "Sent to support"
	}
}
