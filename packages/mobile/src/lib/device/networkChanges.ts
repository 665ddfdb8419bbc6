import NetInfo from "@react-native-community/netinfo"

// Its own test of reachability would call Google. The app asks its server instead.
// Configuring drops every listener, so it is done once.
NetInfo.configure({ reachabilityShouldRun: () => false })

export function onNetworkChange(listener: (connected: boolean) => void): () => void {
	return NetInfo.addEventListener(({ isConnected }) => isConnected !== null && listener(isConnected))
}
