/** On phones a multiline input grows by itself, and Return makes a new line. */
export const useComposerInput = (_text: string, _send: () => void): object => ({})
