export const accounts = {
	signIn: "Sign in",
	signOut: "Sign out",
	backToSignIn: "Back to sign-in",
	checkAgain: "Check again",
	continue: "Continue",
	server: "Server address",
	serverHint: "It starts with https://. Your administrator can tell you.",
	email: "Email address",
	password: "Password",
	newPassword: "New password",
	passwordHint: "12 characters or more.",
	displayName: "Your name",
	organisationName: "Company name",
	deviceName: "Device name",
	wrongCredentials: "The email address or the password is wrong.",
	sessionEnded: "Your session has ended. Sign in again.",
	forgot: "Forgot your password?",
	forgotMessage: "Ask your company's administrator to reset it. You will get a link with which to choose a new one.",
	openInApp: "Open in the app",
	pasteLink: "Use an invitation link",
	pasteLinkMessage: "Paste the whole link from your invitation or password reset.",
	linkLabel: "Link",
	pending: {
		title: "Device Pending",
		// The specification names the screen so for a revoked device too.
		closedTitle: "Device Pending",
		requestedAt: "Requested",
		unchanged: "This device is still not approved.",
		because: {
			pending: "An administrator must approve this device before it can open your company's files.",
			rejected: "This device cannot be used: an administrator rejected it. Ask them to approve it if you need it.",
			revoked:
				"This device cannot be used: an administrator revoked it, and the company's files were removed from it. Ask them to approve it again."
		}
	},
	link: {
		unusable: "This link cannot be used",
		setup: { title: "Welcome", message: "Register your company. You will be its first administrator.", submit: "Create company" },
		invitation: { title: "Join your team", message: "Give your name and choose a password.", submit: "Create account" },
		reset: { title: "Reset password", message: "Choose a new password, and use it on all your devices.", submit: "Set password" }
	}
}
