export const ParkEffects = () => null
