import { metresBetween, type Point } from '../geo'
import { ateSomethingDoubtful, mentionsPoisoning } from './ingestion'
import { anyOf } from './pattern'
import { CONDITIONS, SIGNS, type EmergencyKind } from './signs'
import { mendSpelling, plainWords } from './spelling'
import { countWorries } from './worries'

export const EMERGENCY_OPENING = 'Contact a vet now'

const FIRST_AID: Record<EmergencyKind, string> = {
  poison:
    'This could be poisoning, so do not wait for signs. Do not make your dog vomit unless a vet tells you to. Take the packet or a sample, and note how much and when.',
  swallowed:
    'What your dog ate may be poisonous or block the gut, and a vet can tell you by phone. Do not make your dog vomit, and never pull on string that is hanging out. Keep the packet or what is left.',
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

const compile = (table: typeof SIGNS) =>
  table.map(([kind, patterns]) => ({ kind, pattern: anyOf(patterns) }))

const signs = compile(SIGNS)
const conditions = compile(CONDITIONS)

/** Phrases that only sound alarming, and signs that the owner rules out. */
const FALSE_ALARMS = anyOf(
  [
    'chocolate (lab|labs|labrador|labradors|brown|colou?red|coat|poodle|cocker|doodle)',
    '(named|name is) \\w+|coffee (table|shop)|choke (chain|collar)|stroke (him|her|my|a|the)',
    '(teeth|tooth|hair|fur) (\\w+ )?(fell|fallen) out|fell asleep|parvo (shot|shots|vaccine|jab|booster)|emergency (kit|fund|recall|contact)',
    'ticks? (is )?stuck|passed out (on|in) (the|his|her|my) (couch|sofa|bed|lap)',
    '(no|not|isnt|without|never had) (a |an |any )?(blood|bleeding|swelling|swollen|bloated|choking|seizures?|wheezing|vomiting|fever|lethargic|emergency|urgent|in pain)',
  ],
  'g',
)

/** The owner is reading up, unless the same message also says that it is happening. */
const READING_UP = anyOf([
  'prevent|preventing|avoid|avoiding|prone|risks?|protect|vaccinate|prepare|learn',
  'what (is|are|causes)|whats (a|the)|(signs|symptoms) of|tell me about|(can|do) \\w+s get',
])
const HAPPENING = anyOf([
  'now|just|today|tonight|ago|suddenly|help|think|has|had|having|showing|looks|seems|hes|shes|(he|she|dog|puppy) is',
])

function emergencyIn(words: string): EmergencyKind | null {
  if (mentionsPoisoning(words)) return 'poison'
  const named = READING_UP.test(words) && !HAPPENING.test(words) ? [] : conditions
  const match = [...signs, ...named].find(({ pattern }) => pattern.test(words))
  if (match) return match.kind
  if (ateSomethingDoubtful(words)) return 'swallowed'
  return countWorries(words) >= 2 ? 'other' : null
}

/**
 * Whether a message describes an emergency, and which first aid fits. It leans toward raising the
 * alarm, since a needless call costs far less than a missed one.
 */
export function findEmergency(message: string): EmergencyKind | null {
  // Every reading counts, so that neither a mended word nor a nearby sentence can hide a sign.
  const passages = [message, ...message.split(/[.!?\n]+/)].map(plainWords)
  for (const reading of new Set([...passages.map(mendSpelling), ...passages])) {
    const kind = emergencyIn(reading.replace(FALSE_ALARMS, '_'))
    if (kind) return kind
  }
  return null
}

/** One lesser sign: not enough to raise the alarm, and too much to pass over in silence. */
export const soundsWorrying = (message: string) =>
  countWorries(mendSpelling(plainWords(message)).replace(FALSE_ALARMS, '_')) > 0

export const emergencyAdvice = (kind: EmergencyKind) =>
  `${EMERGENCY_OPENING}. ${FIRST_AID[kind]}\n\nPhone ahead so that they are ready. If your vet is closed, their message should name an emergency clinic.`

export const VETS_SHOWN = 3
const FARTHEST_VET_M = 100_000

/** Naming a vet in another city would be worse than naming none. */
export const vetsWithinReach = <Vet extends Point>(from: Point, vets: Vet[]) =>
  vets.filter((vet) => metresBetween(from, vet) <= FARTHEST_VET_M)
