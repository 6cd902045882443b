/** A phone refreshes by pulling the list down. */
export const RefreshButton = (_: { busy: boolean; onPress: () => void }) => null
