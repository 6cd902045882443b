export const DogPosts = (_: { dogId: string }) => null
