import type { admin as english } from "@/locales/en/admin"
import type { Translation } from "@/locales/types"

export const admin: Translation<typeof english> = {
	devices: {
		title: "端末",
		views: { pending: "承認待ち", approved: "承認済み", closed: "却下・取消" },
		none: { pending: "承認待ちの端末はありません", approved: "承認済みの端末はありません", closed: "却下・取消済みの端末はありません" },
		noneHint: "メンバーが新しいスマートフォンやブラウザでログインすると、承認の申請が届きます。",
		search: "氏名・端末名・機種で検索",
		firstSeen: "申請",
		lastUsed: "最終利用",
		lastAddress: "最終アクセス元",
		select: "選択",
		chooseFirst: "承認する端末を選択してください。",
		approveChosen: "%{count}台を承認",
		approveAll: "すべて承認",
		approveAllTitle: "%{count}台の端末をすべて承認しますか？",
		approveAllNew: "うち%{count}台は利用の記録がありません。ご本人のものと確認できない端末は、先に却下してください。",
		approveAllKnown: "すべて以前に利用されていた端末です。紛失した端末の却下と、退職したメンバーの利用停止を先に行ってください。",
		short: { approve: "承認", revoke: "承認取消" },
		thisDevice: "この端末",
		approve: "承認",
		reject: "却下",
		revoke: "承認を取り消す",
		decided: { approve: "承認しました", reject: "却下しました", revoke: "承認を取り消しました" },
		revokeTitle: "「%{name}」の承認を取り消しますか？",
		revokeMessage: "%{member}さんは次回の通信時にこの端末からログアウトされ、端末内の一覧とダウンロード済みファイルは消去されます。",
		approveAgainTitle: "「%{name}」を改めて承認しますか？",
		approveAgainMessage: "%{member}さん本人の手元にある端末であることを確認してください。"
	},
	members: {
		title: "メンバー",
		search: "氏名・メールアドレスで検索",
		invite: "メンバーを招待",
		sendInvitation: "招待する",
		email: "メールアドレス",
		role: "役割",
		roleHints: {
			member: "権限のあるフォルダを利用できます。",
			admin: "すべてのフォルダを利用でき、端末・IPアドレス制限・メンバーを管理できます。"
		},
		invitationLink: "招待リンク",
		resetLink: "パスワード再設定",
		copyLink: "リンクをコピー",
		mailed: "%{email}宛てにリンクを送信しました。コピーして直接お渡しいただくこともできます。",
		notMailed: "このサーバーはメールを送信しません。リンクをコピーして%{email}のご本人にお渡しください。",
		mailFailed: "%{email}宛てのメールを送信できませんでした",
		mailRefused: "メールサーバーの応答：%{answer}",
		mailUnreachable: "メールサーバーに接続できませんでした。",
		mailFailedAdvice: "メールアドレスをご確認ください。正しい場合は、リンクをコピーしてご本人に直接お渡しください。",
		group: "グループ",
		noGroup: "なし",
		withdrawn: "招待を取り消しました",
		passwordEnded: "再設定待ち",
		linkOnce: "リンクは1回のみ有効で、再表示できません。ご本人以外には共有しないでください。",
		resetMailed: "%{email}宛てにパスワード再設定用のリンクを送信しました。",
		steps: {
			promote: {
				label: "管理者にする",
				effect: "%{name}さんは、すべてのフォルダの利用とアクセス設定の変更ができるようになります。"
			},
			demote: {
				label: "一般メンバーにする",
				effect: "%{name}さんは、権限のあるフォルダのみ利用できるようになります。発行済みの招待・再設定リンクは使えなくなります。"
			},
			disable: {
				label: "利用を停止",
				effect: "%{name}さんはすべての端末からログアウトされ、ログインできなくなります。ファイルはそのまま残ります。"
			},
			enable: { label: "利用を再開", effect: "%{name}さんは、承認済みの端末から再びログインできるようになります。" },
			reset: {
				label: "パスワードを再設定",
				effect: "%{name}さんの現在のパスワードはただちに使えなくなり、すべての端末からログアウトされます。新しいパスワードを設定するリンクを発行します。"
			},
			resend: { label: "招待を再送", effect: "新しいリンクを発行します。以前のリンクは使えなくなります。" },
			withdraw: {
				label: "招待を取り消す",
				effect: "招待リンクは使えなくなり、%{name}はメンバー・グループ・権限・ルールから削除されます。"
			}
		}
	},
	member: {
		passwordEndedHint: "新しいパスワードがまだ設定されていません。リンクが届いていない場合は、もう一度再設定してください。",
		noDevices: "まだログインしていません。",
		noGroups: "所属しているグループはありません。",
		rules: "IPルール",
		noRules: "全員が対象のルールのみ適用されます。",
		activity: "最近の操作",
		noActivity: "操作の記録はまだありません。",
		allActivity: "監査ログですべて表示"
	},
	inviteList: {
		title: "一覧から招待",
		label: "メールアドレス",
		hint: "表計算ソフトやメールの宛先欄から貼り付けられます。氏名などの列は無視されます。全員が一般メンバーになります。",
		empty: "メールアドレスを貼り付けてください。",
		tooMany: "一度に招待できるのは%{count}名までです。一覧を分けてください。",
		mend: "%{count}行のメールアドレスを読み取れません。修正するか、行を削除してください。",
		line: "%{number}行目：%{text}",
		found: "%{count}名を招待します",
		invited: "%{count}名を招待しました",
		next: "各メンバーがログインしたら、端末を承認してください。",
		handOver: "%{count}名にはメールを送信していません。この画面を閉じる前にリンクをコピーし、それぞれご本人にのみお渡しください。",
		copyLinks: "メールアドレスとリンクをコピー",
		outcomes: {
			mailed: "メール送信済み",
			notMailed: "リンクをお渡しください",
			mailFailed: "メールを送信できませんでした。押すと原因とリンクを表示します。",
			alreadyMember: "登録済みのため変更していません"
		}
	},
	groups: {
		title: "グループ",
		create: "グループを作成",
		name: "グループ名",
		rename: "名前を変更",
		delete: "グループを削除",
		deleteTitle: "グループ「%{name}」を削除しますか？",
		deleted: "削除しました",
		size: "%{count}名",
		unchanged: "追加または除外するメンバーを選択してください。",
		about: {
			everyone: "すべてのメンバーが自動的に所属します。",
			accounting: "全メンバーの証憑を閲覧・編集できます。",
			voucher_readers: "全メンバーの証憑を閲覧・検索・出力できます。変更はできません。顧問税理士などにご利用ください。"
		}
	},
	rights: {
		title: "フォルダ権限",
		pick: "このフォルダの権限を設定",
		views: { grants: "権限設定", openers: "アクセスできる人" },
		addMember: "メンバーを追加",
		addGroup: "グループを追加",
		change: "権限を変更",
		remove: "設定を削除",
		removeTitle: "「%{name}」の権限設定を削除しますか？",
		removeLast: "このフォルダの最後の設定です。削除すると親フォルダの権限を引き継ぐため、アクセスできる人が増える場合があります。",
		level: "権限",
		levelHints: {
			none: "権限を与えません（グループ経由の権限は有効です）。",
			view: "一覧表示とダウンロード",
			edit: "閲覧に加え、アップロード・名前の変更・削除・復元",
			manage: "編集に加え、権限の設定"
		},
		inherits: "親フォルダの権限を引き継いでいます。ここで権限を設定すると、引き継ぎは解除されます。",
		ownGrants: "以下のメンバー・グループと管理者のみアクセスできます。複数該当する場合は、最も強い権限が適用されます。",
		inherited: "親フォルダから引き継ぎ",
		onlyAdministrators: "管理者のみアクセスできます",
		onlyAdministratorsHint: "メンバーまたはグループを追加すると、このフォルダを利用できるようになります。",
		copyInherited: "引き継いでいる権限を残す",
		copyInheritedHint: "現在の権限をこのフォルダにコピーし、他のメンバーのアクセスを維持します。",
		losing: "%{count}名がアクセスできなくなります",
		outranked: "%{name}さんには、グループ「%{group}」の「%{level}」権限が引き続き適用されます。",
		why: { admin: "管理者", user: "個別設定：%{level}", group: "グループ「%{name}」：%{level}" }
	},
	firstSteps: {
		title: "はじめに",
		close: "今後表示しない",
		secondWayIn: "2台目の端末か2人目の管理者を承認",
		secondWayInHint: "この端末を紛失しても管理を続けられます",
		membersInvited: "メンバーを招待",
		membersInvitedHint: "招待リンクを発行します",
		accountingFilled: "経理グループにメンバーを追加",
		accountingFilledHint: "全メンバーの証憑を確認できるようになります"
	}
}
