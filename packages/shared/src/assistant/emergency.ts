import { CONDITIONS, OBJECTS, POISONS, SIGNS, TOOK, type EmergencyKind } from './emergency-signs'
import { mendSpelling, plainWords } from './spelling'

export const EMERGENCY_OPENING = 'Contact a vet now'

const FIRST_AID: Record<EmergencyKind, string> = {
  poison:
    'This could be poisoning, so do not wait for signs. Do not make your dog vomit unless a vet tells you to. Take the packet or a sample, and note how much and when.',
  swallowed:
    'A swallowed object can block or tear the gut. Do not make your dog vomit, give no food, and never pull on string that is hanging out.',
  bloat:
    'This could be bloat, which can kill within hours. Give no food or water, and leave straight away.',
  breathing:
    'Keep your dog calm and cool, and take off the collar. Remove something from the mouth only if you can see it and reach it easily.',
  seizure:
    'Move hard things away, dim the lights and time it. Do not hold your dog down or put anything in their mouth.',
  heat: 'Start cooling first: move into shade, pour cool water over the body and keep air moving. Do not cover your dog with wet towels or force them to drink.',
  bleeding:
    'If there is a wound, press a clean cloth on it firmly and add more on top without lifting it. Leave anything that is stuck in place. Keep your dog still and warm.',
  injury:
    'Go even if your dog seems fine, since damage can be hidden. Keep them still and carry them, on a blanket if need be. Cool a burn with running water, and switch off the power before touching a shocked dog. A dog in pain may bite.',
  collapse:
    'Check that your dog is breathing, keep them still, and carry them to the car. If they are hot, cool them with water. Give nothing by mouth.',
  other:
    'This may not be safe to wait on. Keep your dog quiet, and give no food or medicine until you have spoken to a vet.',
}

const anyOf = (patterns: string[]) =>
  new RegExp(`\\b(?:${patterns.join('|').replaceAll(' ~ ', ' (?:\\w+ ){0,4}')})\\b`)

const compile = (table: Partial<Record<EmergencyKind, string[]>>) =>
  (Object.keys(table) as EmergencyKind[]).map((kind) => ({
    kind,
    pattern: anyOf(table[kind] ?? []),
  }))

const signs = compile(SIGNS)
const conditions = compile(CONDITIONS)
const poison = anyOf([POISONS])
const took = anyOf([TOOK])
const ateObject = anyOf([`(ate|eaten|swallowed|gulped|gobbled|wolfed|ingested) ~ (${OBJECTS})`])

/** Phrases that only sound alarming, and signs that the owner rules out. */
const HARMLESS = new RegExp(
  anyOf([
    'chocolate (lab|labs|labrador|labradors|brown|colou?red|coat|poodle|cocker|doodle)',
    '(named|called|name is) \\w+|coffee (table|shop)|choke (chain|collar)|stroke (him|her|my|a|the)',
    '(teeth|tooth|hair|fur) (\\w+ )?(fell|fallen) out|parvo (shot|shots|vaccine|jab|booster)',
    '(no|not|isnt|without|never had) (a |any )?(blood|bleeding|swelling|swollen|bloated|choking|seizures?|wheezing)',
  ]).source,
  'g',
)

/** The owner is reading up, unless the same message also says that it is happening. */
const READING_UP = anyOf([
  'prevent|preventing|avoid|avoiding|prone|risk|risks|protect|vaccinate|vaccinated',
  'what (is|are|causes)|whats (a|the)|(signs|symptoms) of|tell me about|(can|do) (dogs|puppies|\\w+s) get',
])
const HAPPENING = anyOf([
  'now|just|today|tonight|ago|suddenly|help|think|has|had|having|showing|looks|seems|hes|shes|(he|she|dog|puppy) is',
])
const ASKING_IF_SAFE = anyOf([
  'can|could|should|may|safe|ok|okay|bad|good|toxic|poisonous|dangerous|why|which|what|how|keep|stop|allowed',
])

/**
 * Whether a message describes an emergency, and which first aid fits. It leans toward raising the
 * alarm, since a needless call costs far less than a missed one.
 */
export function findEmergency(message: string): EmergencyKind | null {
  const typed = plainWords(message)
  // Both readings count, so that mending a word can never hide a sign.
  for (const reading of new Set([typed, mendSpelling(typed)])) {
    const words = reading.replace(HARMLESS, '_')
    if (poison.test(words) && (took.test(words) || !ASKING_IF_SAFE.test(words))) return 'poison'
    if (ateObject.test(words)) return 'swallowed'
    const named = READING_UP.test(words) && !HAPPENING.test(words) ? [] : conditions
    const match = [...named, ...signs].find(({ pattern }) => pattern.test(words))
    if (match) return match.kind
  }
  return null
}

export const emergencyAdvice = (kind: EmergencyKind) =>
  `${EMERGENCY_OPENING}. ${FIRST_AID[kind]}\n\nPhone ahead so that they are ready. If your vet is closed, their message should name an emergency clinic.`
