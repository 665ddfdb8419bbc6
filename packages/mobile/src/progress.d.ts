// The package's index also loads its round indicators, and react-native-svg with them.
declare module "react-native-progress/Bar" {
	export { Bar as default } from "react-native-progress"
}
