/** A browser has no such button, and react-native-web logs an error when asked for it. */
export function useHardwareBack() {}
