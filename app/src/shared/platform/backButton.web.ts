export function subscribeToBackButton(): undefined {
  // react-native-web logs an error when BackHandler is used.
}
