export const useNativeDriver = true
