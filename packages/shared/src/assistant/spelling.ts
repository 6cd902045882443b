import editDistance from 'damerau-levenshtein'

/** Lower-case words with no accents or punctuation, joined by single spaces. */
export const plainWords = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’‘`]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim()

/** The words that a frightened owner is most likely to mistype, and that matter most. */
const KEY_WORDS = `
  acetaminophen adderall alcohol anaphylactic antifreeze attacked batteries battery bleach bleeding
  bloat bloated blood bloody breathe breathing broken caffeine cannabis chocolate choking cigarette
  collapse collapsed convulsing convulsions detergent diarrhea drowned drowning electrocuted fainted
  fertilizer foaming garlic gasping grapes heatstroke hemorrhage hypothermia ibuprofen macadamia
  marijuana medication medicine mushroom mushrooms naproxen nicotine onion onions overdose overheated
  paracetamol paralyzed pesticide poison poisoned raisin raisins rattlesnake retching seizing seizure
  seizures staggering stomach swallowed swelling swollen tongue tylenol unconscious unresponsive
  vomited vomiting wheezing xylitol`
  .trim()
  .split(/\s+/)

/** Real words that lie a slip away from a key word, and are left as they are. */
const LOOK_ALIKES = new Set(
  `
  attached attacker balding batter batters beach beater belated belted berth better birthing
  bitter bleat blending blond bloom blot blotted boat bolted bother brat breach breath breather
  breeding broke broker brood broth brute building butter butters buttery caking checking chowing
  chucking claps cocking coffin collate cooking deterrent downed downing drawing droning drowsing
  flaming forming framing fuming gaping gassing gossiping graces grades graphs grasping grates
  graves grazes gripes meditation overdoes overdone overrated postcode prison raising reaching
  reasons resins saying seeing selling shelling shining shire shooing shying sing sire sires
  sizing smelling spelling suing sunning sure swaggering wheeling whizzing`
    .trim()
    .split(/\s+/),
)

const SHORTEST_MENDED = 4
const SHORTEST_BY_SOUND = 7

/** Roughly how a word sounds: its consonants, without doubles. */
const soundOf = (word: string) =>
  word
    .replace(/ph/g, 'f')
    .replace(/[xz]|sh/g, 's')
    .replace(/(?!^)[aeiouyh]/g, '')
    .replace(/(.)\1+/g, '$1')

const KEYS = KEY_WORDS.map((key) => ({ key, sound: soundOf(key) }))

/** Mends one slip of the finger, or up to three in a long word that still sounds the same. */
function mendWord(word: string): string {
  if (word.length < SHORTEST_MENDED || LOOK_ALIKES.has(word)) return word
  const sound = soundOf(word)
  let best = { word, steps: Infinity }
  for (const { key, sound: keySound } of KEYS) {
    const allowed = key.length >= SHORTEST_BY_SOUND && sound === keySound ? 3 : 1
    if (sound[0] !== keySound[0] || Math.abs(key.length - word.length) > allowed) continue
    const { steps } = editDistance(word, key)
    if (steps <= allowed && steps < best.steps) best = { word: key, steps }
  }
  return best.word
}

/** Takes the output of `plainWords`. */
export const mendSpelling = (words: string) => words.split(' ').map(mendWord).join(' ')
