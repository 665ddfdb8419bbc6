export const admin = {
	devices: {
		title: "Devices",
		views: { pending: "Pending", approved: "Approved", closed: "Rejected or revoked" },
		none: { pending: "No device is waiting", approved: "No approved devices", closed: "No rejected or revoked devices" },
		noneHint: "A phone or browser asks for approval when a member first signs in on it.",
		search: "Search by member or device",
		firstSeen: "First seen",
		lastUsed: "Last used",
		lastAddress: "Last address",
		select: "Select",
		chooseFirst: "Tick the devices to approve.",
		approveChosen: { one: "Approve 1 device", other: "Approve %{count} devices" },
		approveAll: "Approve all",
		approveAllTitle: { one: "Approve 1 device?", other: "Approve all %{count} devices?" },
		approveAllNew: "No earlier use is recorded for %{count} of them. First reject any that you do not know to be its member's own.",
		approveAllKnown: "All of them were in use before. First reject any that has been lost, and disable whoever has left.",
		short: { approve: "Approve", revoke: "Revoke" },
		thisDevice: "This device",
		approve: "Approve",
		reject: "Reject",
		revoke: "Revoke",
		decided: { approve: "Approved", reject: "Rejected", revoke: "Revoked" },
		revokeTitle: "Revoke %{name}?",
		revokeMessage: "%{member} is signed out on it at its next request, and its cached lists and downloads are erased.",
		approveAgainTitle: "Approve %{name} after all?",
		approveAgainMessage: "Make sure that it is in the hands of %{member}."
	},
	members: {
		title: "Members",
		search: "Search by name or email",
		invite: "Invite a member",
		sendInvitation: "Invite",
		email: "Email address",
		role: "Role",
		roleHints: {
			member: "Opens the folders granted to them.",
			admin: "Opens every folder, and manages devices, networks and members."
		},
		invitationLink: "Invitation link",
		resetLink: "Password reset",
		copyLink: "Copy link",
		mailed: "The link was mailed to %{email}. You can also hand it over yourself.",
		notMailed: "This server sends no mail. Copy the link and give it to %{email}.",
		mailFailed: "The mail to %{email} was not sent",
		mailRefused: "The mail server answered: %{answer}",
		mailUnreachable: "The mail server could not be reached.",
		mailFailedAdvice: "Check the address. If it is right, copy the link and hand it over yourself.",
		group: "Group",
		noGroup: "None",
		withdrawn: "Withdrawn",
		passwordEnded: "No password yet",
		linkOnce: "The link works once and is not shown again. Give it to nobody else.",
		resetMailed: "A link to set a new password was mailed to %{email}.",
		steps: {
			promote: { label: "Make administrator", effect: "%{name} will be able to open every folder and change who gets in." },
			demote: {
				label: "Make ordinary member",
				effect: "%{name} will keep only the folders granted to them. Invitations and reset links that they issued stop working."
			},
			disable: { label: "Disable", effect: "%{name} is signed out everywhere and cannot sign in. Their files stay." },
			enable: { label: "Enable", effect: "%{name} will be able to sign in again on their approved devices." },
			reset: {
				label: "Reset password",
				effect: "The password of %{name} stops working now, and they are signed out everywhere. They get a link to set a new one."
			},
			resend: { label: "Resend invitation", effect: "A new link replaces the earlier one." },
			withdraw: {
				label: "Withdraw invitation",
				effect: "The link stops working, and %{name} is removed from the members, groups, rights and rules."
			}
		}
	},
	member: {
		passwordEndedHint: "Their password was reset, and they have not set a new one. If the link is lost, reset it again.",
		noDevices: "They have not signed in yet.",
		noGroups: "They are in no group.",
		rules: "IP rules",
		noRules: "Only the rules for everyone apply.",
		activity: "Recent activity",
		noActivity: "Nothing yet.",
		allActivity: "Show all in the audit log"
	},
	inviteList: {
		title: "Invite from a list",
		label: "Email addresses",
		hint: "Paste from a spreadsheet or a mail's To line. Names and other columns are ignored. Each joins as an ordinary member.",
		empty: "Paste at least one email address.",
		tooMany: "Up to %{count} can be invited at once. Split the list.",
		mend: {
			one: "1 line has a mistyped address, or none. Correct or remove it.",
			other: "%{count} lines have a mistyped address, or none. Correct or remove them."
		},
		line: "Line %{number}: %{text}",
		found: "%{count} to invite",
		invited: "%{count} invited",
		next: "Each device will need your approval when it first signs in.",
		handOver: "%{count} got no mail. Copy the links before you leave this screen, and give each to its own person only.",
		copyLinks: "Copy addresses and links",
		outcomes: {
			mailed: "Mailed",
			notMailed: "Hand over the link",
			mailFailed: "The mail was not sent. Press for the cause and the link.",
			alreadyMember: "Already a member, and left unchanged"
		}
	},
	groups: {
		title: "Groups",
		create: "New group",
		name: "Group name",
		rename: "Rename",
		delete: "Delete group",
		deleteTitle: "Delete the group %{name}?",
		deleted: "Deleted",
		size: { one: "1 member", other: "%{count} members" },
		unchanged: "Tick or untick members first.",
		about: {
			everyone: "Every member is in it automatically.",
			accounting: "Its members see and edit everyone's vouchers.",
			voucher_readers: "Its members view, search and export everyone's vouchers, and cannot change them. For your tax accountant."
		}
	},
	rights: {
		title: "Folder rights",
		pick: "Set rights here",
		views: { grants: "Rights", openers: "Who can open it" },
		addMember: "Add a member",
		addGroup: "Add a group",
		change: "Change level",
		remove: "Remove",
		removeTitle: "Remove the rights set for %{name}?",
		removeLast: "This is the folder's last setting. It will take its parent's rights again, which may open it to more people.",
		level: "Level",
		levelHints: {
			none: "Gives nothing. A group can still give more.",
			view: "List and download",
			edit: "Also upload, rename, delete and restore",
			manage: "Also set rights"
		},
		inherits: "This folder takes its rights from the one above. Setting any right here ends that.",
		ownGrants: "Only these and administrators can open this folder. The highest level that applies to a member counts.",
		inherited: "Inherited",
		onlyAdministrators: "Administrators only",
		onlyAdministratorsHint: "Add a member or a group to open this folder to them.",
		copyInherited: "Keep the inherited rights",
		copyInheritedHint: "Copies them to this folder, so that nobody else loses access.",
		losing: { one: "1 member will lose access", other: "%{count} members will lose access" },
		outranked: "%{name} will still have %{level} through the group %{group}.",
		why: { admin: "Administrator", user: "Their own: %{level}", group: "%{name}: %{level}" }
	},
	firstSteps: {
		title: "First steps",
		close: "Don't show again",
		secondWayIn: "Approve a second device or administrator",
		secondWayInHint: "So that losing this one does not lock you out",
		membersInvited: "Invite members",
		membersInvitedHint: "Each gets a one-time link",
		accountingFilled: "Fill the Accounting group",
		accountingFilledHint: "They will see everyone's vouchers"
	}
}
