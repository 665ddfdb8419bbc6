const { withAppDelegate } = require("expo/config-plugins")

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/
const EXCLUSION = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(noBackup)

`

/** Downloads, unsent scans and the cache all lie under Documents, which iOS would otherwise copy to iCloud. */
module.exports = config =>
	withAppDelegate(config, mod => {
		const { contents } = mod.modResults

		if (!LAUNCH.test(contents)) {
			throw new Error("AppDelegate has no launch function in which to switch backups off")
		}

		mod.modResults.contents = contents.includes(EXCLUSION) ? contents : contents.replace(LAUNCH, opening => opening + EXCLUSION)

		return mod
	})
