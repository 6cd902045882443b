/** Props that make a multiline input as high as its text. On phones it is so already. */
export const useGrowingInput = (_text: string): object => ({})
