export const NearbyParks = () => null
